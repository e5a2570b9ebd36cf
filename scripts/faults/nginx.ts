import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { freePort } from '../support/ports';
import type { ServerProcess } from '../support/server-process';
import { installSystemPackage } from '../support/system-package';

function findNginx(): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  return folders.map((folder) => path.join(folder, 'nginx')).find(existsSync);
}

function configuration(port: number, upstreams: string[]): string {
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path temp;`,
  );
  return `daemon off; master_process off; pid nginx.pid;
    events { worker_connections 2048; }
    http {
      access_log off; ${tempPaths.join(' ')}
      upstream gift_discovery { ${upstreams.map((url) => `server ${new URL(url).host};`).join(' ')} keepalive 64; }
      server {
        listen 127.0.0.1:${port};
        location / {
          proxy_pass http://gift_discovery;
          proxy_http_version 1.1;
          proxy_set_header Connection "";
          proxy_set_header X-Forwarded-For $remote_addr;
        }
      }
    }`;
}

export async function startNginx(folder: string, upstreams: string[]): Promise<ServerProcess> {
  if (!findNginx()) await installSystemPackage('nginx-light');
  const nginx = findNginx();
  if (!nginx) throw new Error('Install nginx.');

  const port = await freePort();
  await writeFile(path.join(folder, 'nginx.conf'), configuration(port, upstreams));
  const child = spawn(nginx, ['-p', folder, '-c', 'nginx.conf', '-e', 'nginx.log'], {
    stdio: 'inherit',
  });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  return {
    url: `http://127.0.0.1:${port}`,
    stop: async (signal) => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
