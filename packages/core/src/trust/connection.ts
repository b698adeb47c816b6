import { CoreError } from '../model/errors';
import { DeviceValue, type Queries } from '../store';

export interface Connection {
  url: string;
  email: string;
  userId: string;
  /** The server has refused this device's token. The notes stay; the user must sign in again. */
  isExpired: boolean;
}

export const connection = new DeviceValue<Connection>('server');

export async function requireConnection(db: Queries): Promise<Connection> {
  const current = await connection.get(db);
  if (!current) throw new CoreError('not-connected');
  return current;
}

/** The server and email address as the user gave them, in one string that can be compared. */
export function addressOf({ url, email }: Pick<Connection, 'url' | 'email'>): string {
  return `${url} ${email.toLowerCase()}`;
}
