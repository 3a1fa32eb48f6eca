import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const isFolder = (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory();
const testsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

/**
 * Runs `node --test`, with each folder among `args` replaced by the test files directly in it.
 * Node 20 expands no globs, and nor does the shell that npm uses on Windows. Returns the exit code.
 */
export function runTests(args, env) {
  const expanded = args.flatMap((arg) => (isFolder(arg) ? testsIn(arg) : arg));
  const { status } = spawnSync(process.execPath, ['--test', ...expanded], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  return status ?? 1;
}
