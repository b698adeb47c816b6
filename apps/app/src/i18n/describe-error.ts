import type { TFunction } from 'i18next';
import { errors } from './en/errors';

const hasWording = (code: string): code is keyof typeof errors => code in errors;

/** What happened, that the notes are safe, and what to try. */
export function describeError(t: TFunction, error: unknown): string {
  const { code = '', message = String(error) } = (error ?? {}) as {
    code?: string;
    message?: string;
  };
  return hasWording(code) ? t(`errors.${code}`) : t('errors.unexpected', { cause: message });
}
