import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A loopback relay in front of the server that can spoil calls. A fault is
 * `{ call, times?, delay?, reply? }`: `call` matches "METHOD /path", and `reply` is 'lost' (the
 * server acts but nothing comes back), 'never', 'refused' (the server is not reached) or
 * `{ status, body }`.
 */
export async function startRelay(target) {
  const faults = [];
  const calls = [];
  let clockShift = 0;

  async function relay(request, response) {
    const call = `${request.method} ${request.url}`;
    const body = await buffer(request);
    const record = { call, body: body.length ? JSON.parse(body) : undefined };
    calls.push(record);
    const fault = faults.find((one) => one.times > 0 && new RegExp(one.call).test(call)) ?? {};
    fault.times -= 1;

    if (fault.reply === 'never') return;
    if (fault.reply === 'refused') return void response.destroy();
    if (fault.reply?.status)
      return void response.writeHead(fault.reply.status).end(fault.reply.body);

    const { method, headers } = request;
    const [answer] = await once(
      http.request(target + request.url, { method, headers, agent: false }).end(body),
      'response',
    );
    const content = await buffer(answer);
    record.status = answer.statusCode;
    const date = new Date(Date.parse(answer.headers.date) + clockShift).toUTCString();
    await sleep(fault.delay ?? 0);
    if (fault.reply === 'lost') response.destroy();
    else
      response
        .writeHead(answer.statusCode, { ...answer.headers, date, connection: 'close' })
        .end(content);
  }

  // Each call has a connection of its own: Chromium repeats a call that fails on a reused one.
  const server = http.createServer((request, response) =>
    relay(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    spoil: (fault) => void faults.push({ times: Infinity, ...fault }),
    /** Moves the time that answers carry, which the app goes by. */
    shiftClock: (ms) => void (clockShift = ms),
    mend: () => void faults.splice(0),
    calls: (pattern) => calls.filter(({ call }) => new RegExp(pattern).test(call)),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
