// Starts one Metro server for both the phone and the browser preview.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: { port: { type: 'string', default: process.env.KINGPOST_PORT ?? '8081' } },
});

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

console.log(`Browser preview: http://localhost:${values.port}/preview.html`);
console.log(`Phone (Expo Go): exp://${lanAddress ?? 'localhost'}:${values.port}\n`);

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const server = spawn(process.execPath, [expoCliPath, 'start', '--port', values.port], {
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Set here only, because `expo export` would copy the directory into the release.
    EXPO_PUBLIC_FOLDER: 'dev/public',
    // Headless mode skips the DevTools download, but also the QR code that a terminal can show.
    ...(process.stdout.isTTY && lanAddress ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...process.env,
  },
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
