import { LIMITS } from '@shn/protocol';
import { CoreError } from './errors';

/** Equal for names that differ only in case or Unicode spelling. Upper case first folds ß and ς. */
export function nameKey(name: string): string {
  return name.trim().toUpperCase().toLowerCase().normalize('NFC');
}

export function checkTitle(title: string): string {
  if (title.length > LIMITS.titleLength && Array.from(title).length > LIMITS.titleLength) {
    throw new CoreError('title-too-long');
  }
  return title;
}

/** A notebook's or tag's name as it is stored. */
export function checkName(name: string): string {
  const trimmed = name.trim();
  if (!trimmed) throw new CoreError('empty-name');
  return checkTitle(trimmed);
}

/** Cuts a title short, never inside a character, to leave room for `reserved` more. */
export function shortenTitle(title: string, reserved = 0): string {
  return Array.from(title)
    .slice(0, LIMITS.titleLength - reserved)
    .join('');
}
