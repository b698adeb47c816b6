import { temporaryFolder } from '../support/folders';
import { startService, type Service } from '../support/programs';

export function startRedis(port: number): Promise<Service> {
  const options = ['--bind', '127.0.0.1', '--port', `${port}`, '--save', ''];
  return startService('redis-server', [...options, '--dir', temporaryFolder()], port);
}
