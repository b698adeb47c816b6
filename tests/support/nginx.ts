import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { temporaryFolder } from './folders';
import { freePort, startService, type Service } from './programs';

/** Takes turns between the replicas, under the sub-path /notes. With `httpsName`, over HTTPS. */
export async function startNginx(replicaUrls: string[], httpsName?: string): Promise<Service> {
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
        listen 127.0.0.1:${port} ${httpsName ? `ssl; ${certify(folder, httpsName)}` : ';'}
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

/** Makes a self-signed certificate for the name and for loopback. Returns nginx's lines for it. */
function certify(folder: string, name: string): string {
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem';
  const names = ['-subj', `/CN=${name}`, '-addext', `subjectAltName=DNS:${name},IP:127.0.0.1`];
  execFileSync('openssl', [...request.split(' '), ...names], { cwd: folder, stdio: 'ignore' });
  return 'ssl_certificate cert.pem; ssl_certificate_key key.pem;';
}
