import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const inRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Starts Expo's command line, by default in the app. It sends no telemetry. */
export const startExpo = (args, { env, cwd = inRoot('app'), stdio = 'inherit' } = {}) =>
  spawn(process.execPath, [fileURLToPath(import.meta.resolve('expo/bin/cli')), ...args], {
    cwd,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });

/**
 * Runs it to its end, with no account or network. Its output goes to stderr, which keeps
 * `npm pack --json` readable.
 */
export async function runExpo(args, env, cwd) {
  const options = { env: { EXPO_OFFLINE: '1', ...env }, cwd, stdio: ['ignore', 2, 2] };
  const [code] = await once(startExpo(args, options), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
