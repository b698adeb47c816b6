import { CoreError } from '@shn/core';
import type { TFunction } from 'i18next';
import { errors } from './en/errors';

const hasWording = (code: string): code is keyof typeof errors => code in errors;

/** What happened, that the notes are safe, and what to try. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof CoreError && hasWording(error.code)) return t(`errors.${error.code}`);
  return t('errors.unexpected', { cause: error instanceof Error ? error.message : String(error) });
}
