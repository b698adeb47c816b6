import { emailSchema } from '@shn/protocol';
import { CoreError } from '../../model';

export function parseEmail(address: string): string {
  const { data } = emailSchema.safeParse(address);
  if (!data) throw new CoreError('invalid-email');
  return data;
}
