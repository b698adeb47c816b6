/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts that do not set words apart. */
const UNSPACED =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{323af}]/gu;

/**
 * Text as the index sees it. Each character of an unspaced script becomes a word of its own, so a
 * phrase query finds any run of them; queries go through here too.
 */
export function indexableText(text: string): string {
  return text.normalize('NFC').replace(UNSPACED, ' $& ');
}
