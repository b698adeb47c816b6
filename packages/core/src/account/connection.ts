import { DeviceValue } from '../store/device-value';

export interface Connection {
  url: string;
  email: string;
  userId: string;
  /** The server has refused this device's token. The notes stay; the user must sign in again. */
  isExpired: boolean;
}

export const connection = new DeviceValue<Connection>('server');
