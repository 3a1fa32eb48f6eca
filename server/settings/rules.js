import { readFileSync } from 'node:fs';
import { checkEmail } from '../../domain/account.js';
import { accept } from '../../domain/rule.js';
import { isAddressOrSubnet, mailboxOf, withoutBrackets } from '../addresses.js';
import { sqlitePath } from '../db/open.js';
import { describePostgres } from '../db/postgres.js';

// One rule per setting, in the manner of domain/rule.js. No message repeats a value: URLs hold
// passwords.

const refuse = (error) => ({ error });
const wholeNumber = (text) => (/^\d+$/.test(text) ? Number(text) : NaN);
const groupedNumber = (text) => wholeNumber(text.replace(/[,_ ](?=\d{3}(\D|$))/g, ''));

/** For each session, and for each address's calls without one. An open app makes about ten. */
const DEFAULT_RATE_LIMIT = 6000;

const pemFile = (path) => {
  try {
    return accept(path && readFileSync(path));
  } catch (error) {
    return refuse(`must name a readable PEM file (${error.code})`);
  }
};

/** pg parses the URL, and reads any certificate that it names. */
function postgresUrl(url) {
  try {
    describePostgres(url);
    return accept(url);
  } catch (error) {
    return error.syscall
      ? refuse(`names a certificate or key that cannot be read (${error.code})`)
      : refuse('is not a valid URL. Percent-encode any special characters in its password');
  }
}

export const RULES = {
  // For "localhost", Fastify would add a second server that shutdown does not drain.
  HOST: (host = 'localhost') =>
    accept(
      withoutBrackets(host)
        .toLowerCase()
        .replace(/^localhost$/, '127.0.0.1'),
    ),

  PORT: (port = '3000') =>
    wholeNumber(port) <= 65_535 ? accept(Number(port)) : refuse('must be a number from 0 to 65535'),

  DATABASE_URL(url) {
    if (url === undefined || sqlitePath(url)) return accept(url);
    return /^postgres(ql)?:\/\//i.test(url)
      ? postgresUrl(url)
      : refuse('must look like sqlite:data/seberang.db or postgres://user:password@host/database');
  },

  SMTP_URL: (url = '') =>
    /^smtps?:\/\/[^/]/i.test(url) && URL.canParse(url)
      ? accept(url)
      : refuse('must be set to your mail server, like smtps://user:password@mail.example.com'),

  MAIL_FROM: (from = '') =>
    checkEmail(mailboxOf(from).address).error
      ? refuse('must be set to the sender of your mail, like Seberang <no-reply@example.com>')
      : accept(from),

  PUBLIC_URL(text) {
    if (text === undefined) return accept(undefined);
    const typed = text.includes('://') ? text : `https://${text}`;
    const url = /^https?:/i.test(typed) && URL.canParse(typed) && new URL(typed);
    return url && url.href === `${url.origin}/`
      ? accept(url.origin)
      : refuse('must be the address of the web app, with no path, like https://ship.example.com');
  },

  TLS_CERT: pemFile,
  TLS_KEY: pemFile,

  TRUST_PROXY(list) {
    if (list === undefined) return accept(undefined);
    const proxies = list.toLowerCase().match(/[^\s,]+/g);
    return proxies?.every((proxy) => proxy === 'loopback' || isAddressOrSubnet(proxy))
      ? accept(proxies)
      : refuse('must list the addresses or subnets of your proxies, like loopback or 10.0.0.0/24');
  },

  MAX_ACTIVE_BOOKINGS(most) {
    if (most === undefined) return accept(undefined);
    const count = groupedNumber(most);
    return count > 0 && count <= 1_000_000
      ? accept(count)
      : refuse('must be a number from 1 to 1,000,000');
  },

  RATE_LIMIT(limit = String(DEFAULT_RATE_LIMIT)) {
    if (limit.toLowerCase() === 'off') return accept(false);
    const perMinute = groupedNumber(limit);
    return perMinute > 0
      ? accept(perMinute)
      : refuse('must be a number of requests a minute, or off');
  },
};
