import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const inRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Starts Expo's command line in the app. It needs no account and sends no telemetry. */
export const startExpo = (args, { env, stdio = 'inherit' } = {}) =>
  spawn(process.execPath, [fileURLToPath(import.meta.resolve('expo/bin/cli')), ...args], {
    cwd: inRoot('app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });

/** Runs it to its end. Its output goes to stderr, which keeps `npm pack --json` readable. */
export async function runExpo(args, env) {
  const [code] = await once(startExpo(args, { env, stdio: ['ignore', 2, 2] }), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
