import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { temporaryFolder } from '../support/folders';
import { freePort, startService, type Service } from '../support/programs';

export function startRedis(port: number): Promise<Service> {
  const options = ['--bind', '127.0.0.1', '--port', `${port}`, '--save', ''];
  return startService('redis-server', [...options, '--dir', temporaryFolder()], port);
}

/** Takes turns between the replicas, under the sub-path /notes. */
export async function startNginx(replicaUrls: string[]): Promise<Service> {
  const [folder, port] = [temporaryFolder(), await freePort()];
  const servers = replicaUrls.map((url) => `server 127.0.0.1:${new URL(url).port};`);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];
  const file = join(folder, 'nginx.conf');
  await writeFile(
    file,
    `daemon off; user ${userInfo().username}; pid nginx.pid; events {}
    http {
      access_log off;
      ${scratch.map((name) => `${name}_temp_path ${name};`).join(' ')}
      upstream replicas { ${servers.join(' ')} }
      server {
        listen 127.0.0.1:${port};
        location /notes/ {
          proxy_pass http://replicas/;
          proxy_http_version 1.1;
          proxy_set_header Upgrade $http_upgrade;
          proxy_set_header Connection $http_connection;
          proxy_set_header X-Forwarded-For $remote_addr;
          client_max_body_size 20m;
        }
      }
    }`,
  );
  return startService('nginx', ['-p', folder, '-c', file, '-e', 'stderr'], port);
}
