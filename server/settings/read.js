import { createSecureContext } from 'node:tls';
import { checkForm } from '../../domain/rule.js';
import { isLoopback } from '../addresses.js';
import { OperatorError } from '../operator-error.js';
import { RULES } from './rules.js';

const LIVE_DATABASE = 'sqlite:data/seberang.db';
const TRIAL_DATABASE = 'sqlite:data/trial.db';

/** Blank counts as unset. Some ways of loading an env file leave the quotes on. */
const given = (value = '') => value.trim().replace(/^(["'])([^"']*)\1$/, '$2') || undefined;

/** Reads the named settings, and reports every fault together. */
function read(env, names, otherFaults = () => []) {
  const pick = (from) => Object.fromEntries(names.map((name) => [name, from(name)]));
  const input = pick((name) => given(env[name]));
  const { values, errors } = checkForm(
    pick((name) => RULES[name]),
    input,
  );
  const faults = Object.entries(errors ?? {}).map(([name, fault]) => `${name} ${fault}.`);
  faults.push(...otherFaults(values, input));
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
  return values;
}

function encryptionFaults({ HOST, TLS_CERT: cert, TLS_KEY: key }, input) {
  if (!input.TLS_CERT !== !input.TLS_KEY) return ['TLS_CERT and TLS_KEY must be set together.'];
  if (!input.TLS_CERT && !input.TRUST_PROXY && !isLoopback(HOST)) {
    return [
      `HOST ${HOST} is not loopback, so traffic must be encrypted: set TLS_CERT and TLS_KEY, or name the proxy that does it in TRUST_PROXY.`,
    ];
  }
  try {
    createSecureContext({ cert, key });
    return [];
  } catch (error) {
    return [`TLS_CERT and TLS_KEY must be a PEM certificate and its key (${error.reason}).`];
  }
}

export const databaseUrl = (env) => read(env, ['DATABASE_URL']).DATABASE_URL ?? LIVE_DATABASE;

export function serveSettings(env) {
  const set = read(env, Object.keys(RULES), encryptionFaults);
  return {
    databaseUrl: set.DATABASE_URL ?? LIVE_DATABASE,
    smtpUrl: set.SMTP_URL,
    mailFrom: set.MAIL_FROM,
    publicUrl: set.PUBLIC_URL,
    host: set.HOST,
    port: set.PORT,
    tls: set.TLS_CERT && { cert: set.TLS_CERT, key: set.TLS_KEY },
    trustProxy: set.TRUST_PROXY,
    rateLimit: set.RATE_LIMIT,
    maxActiveBookings: set.MAX_ACTIVE_BOOKINGS,
  };
}

export function trialSettings(env) {
  const set = read(env, ['DATABASE_URL', 'PORT', 'RATE_LIMIT', 'MAX_ACTIVE_BOOKINGS']);
  return {
    databaseUrl: set.DATABASE_URL ?? TRIAL_DATABASE,
    port: set.PORT,
    rateLimit: set.RATE_LIMIT,
    maxActiveBookings: set.MAX_ACTIVE_BOOKINGS,
  };
}
