import { packaged } from '../server/paths';
import { announce, launch } from './support/run';
import { serveUntilStopped } from './support/serve';
import { buildWebIfChanged } from './support/web-build';

// Invite links open the web build for friends without the app.
await buildWebIfChanged();
const { port } = await serveUntilStopped({ HOST: '0.0.0.0', ...process.env });

announce('Starting Expo: scan its code with a phone on this network');
const env = { EXPO_PUBLIC_API_PORT: String(port) };
launch('npx expo start --go', { cwd: packaged('mobile'), env }).on('exit', () => {
  process.kill(process.pid, 'SIGTERM');
});
