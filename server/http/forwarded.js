import { isIP } from 'node:net';
import { withoutBrackets } from '../addresses.js';

const HEADER = 'x-forwarded-for';

const withoutPort = (hop) => (isIP(hop) ? hop : withoutBrackets(hop.replace(/:\d+$/, '')));

/** Some proxies write `address:port`, which would make each connection a caller of its own. */
export function ignoreForwardedPorts(app) {
  app.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    headers[HEADER] &&= headers[HEADER].split(/\s*,\s*/)
      .map(withoutPort)
      .join(', ');
    done();
  });
}
