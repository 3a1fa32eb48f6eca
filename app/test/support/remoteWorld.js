import { fork } from 'node:child_process';

/** The methods of e2e/support/world.js, in a process of their own. `start()` makes a fresh world. */
export function remoteWorld() {
  const child = fork(require.resolve('./worldProcess.mjs'), { execArgv: [] });
  const waiting = [];
  child.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(structuredCopy(result)),
  );

  const call = (name, args) =>
    new Promise((resolve, reject) => {
      child.send({ id: waiting.push({ resolve, reject }) - 1, name, args });
    });
  const world = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) =>
          call(name, args),
    },
  );
  return { world, stop: () => child.disconnect() };
}

// Messages are parsed outside Jest's sandbox, whose Object and Array they would not equal.
const structuredCopy = (value) => value && JSON.parse(JSON.stringify(value));
