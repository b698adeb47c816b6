import { spawn } from 'node:child_process';
import { prepareWebPublicFolder, WEB_PUBLIC_FOLDER } from './build/web';
import { succeeds } from './run';

const PORT = '8485';

await prepareWebPublicFolder();
// Its own port and data folder keep experiments away from the developer's real notes.
const server = spawn(process.execPath, ['dist/shn.js', 'serve', '--data', 'data', '--port', PORT], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
succeeds('expo start --web', 'apps/app', {
  EXPO_PUBLIC_FOLDER: WEB_PUBLIC_FOLDER,
  EXPO_PUBLIC_DEV_SERVER: `http://localhost:${PORT}`,
});
server.kill();
