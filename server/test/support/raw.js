import { once } from 'node:events';
import { connect } from 'node:net';

/** Sends the start of a request by hand. `answer` is all that comes back before the server hangs up. */
export async function startRequest(url, start) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  let received = '';
  socket.on('data', (chunk) => (received += chunk)).write(start);
  return {
    send: (rest) => socket.write(rest),
    received: () => received,
    answer: once(socket, 'close').then(() => received),
  };
}
