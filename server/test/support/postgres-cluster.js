import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const run = promisify(execFile);

/** Debian keeps PostgreSQL's server programs off the PATH. */
export async function postgresProgram(name) {
  const { stdout } = await run('pg_config', ['--bindir']).catch(() => {
    throw new Error('PostgreSQL is needed, and pg_config was not found on the PATH.');
  });
  return join(stdout.trim(), name);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throw-away PostgreSQL on a free loopback port. `settings` are its configuration parameters. */
export async function startCluster(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'seberang-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) await run('chown', ['postgres', folder]);
  async function control(name, ...args) {
    const command = [await postgresProgram(name), '-D', data, ...args];
    const [program, ...rest] = asRoot ? ['runuser', '-u', 'postgres', '--', ...command] : command;
    await run(program, rest, { cwd: folder });
  }

  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => control('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const stop = () => control('pg_ctl', 'stop', '-w', '-m', 'immediate');

  await control(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}

/** Creates an empty database in the cluster. Resolves to its URL. */
export async function createPostgresDatabase(clusterUrl) {
  const name = `seberang_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, clusterUrl).href;
}
