import { phone } from './phone';

export function shareAsync(uri: string, options: { mimeType?: string }): Promise<void> {
  phone.shared.push({ uri, ...options });
  return Promise.resolve();
}
