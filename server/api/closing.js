import { Server as TlsServer } from 'node:tls';
import { REQUEST_TIMEOUT_MS } from '../http/limits.js';

/**
 * Returns a function that closes `app` as soon as the requests in flight are answered. Left to
 * itself, Node also waits for their connections to idle out, and for any that a browser opened
 * ahead of need.
 */
export function gracefulCloser(app) {
  const { server } = app;
  const sockets = new Set();
  server.on(server instanceof TlsServer ? 'secureConnection' : 'connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  function closeIdle() {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const idle = setInterval(closeIdle, 50);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    await app.close();
    clearInterval(idle);
    clearTimeout(deadline);
  };
}
