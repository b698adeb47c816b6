import { Random } from '../simulation/random';

/** Lines of made-up words, which compress about as well as real ones. */
export function prose(length: number, seed = 1): string {
  const random = new Random(seed);
  const syllable = () => `${'bcdfghklmnprstvw'[random.below(16)]}${'aeiou'[random.below(5)]}`;
  const words = Array.from({ length: 5000 }, () =>
    Array.from({ length: 1 + random.below(4) }, syllable).join(''),
  );
  let text = '';
  while (text.length < length) {
    const rank = Math.floor(words.length ** (random.below(1e6) / 1e6)) - 1;
    text += `${words[rank]}${random.below(40) === 0 ? '.\n\n' : ' '}`;
  }
  return text.slice(0, length);
}
