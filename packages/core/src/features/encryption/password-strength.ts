export type PasswordStrength = 'weak' | 'fair' | 'strong';

/**
 * A hint, never a rule. It goes by length, which counts for more than symbols do, and leaves out
 * what merely repeats.
 */
export function ratePassword(password: string): PasswordStrength {
  const characters = Array.from(password.replace(/(.{1,16}?)\1{2,}/gu, '$1'));
  const variety = new Set(characters).size;
  if (characters.length < 12 || variety < 6 || /^\d+$/.test(password)) return 'weak';
  return characters.length < 20 || variety < 10 ? 'fair' : 'strong';
}
