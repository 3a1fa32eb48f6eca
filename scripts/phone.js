// Runs the trial server and Expo's dev server side by side, for Expo Go on the same Wi-Fi.
// The app finds the API on the computer that it loaded its code from. EXPO_OFFLINE is left to the
// caller, since Expo Go on an iPhone wants the command line signed in.
import { spawn } from 'node:child_process';
import { inRoot, startExpo } from './expo.js';

const port = process.env.PORT ?? '3000';
const children = [
  spawn(process.execPath, [inRoot('server/cli.js'), 'trial', '--lan'], {
    env: { ...process.env, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  startExpo(['start', '--go', ...process.argv.slice(2)], { env: { EXPO_PUBLIC_API_PORT: port } }),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
