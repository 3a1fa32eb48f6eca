import { hash, randomUUID } from 'node:crypto';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are stored as the API shows them, ISO 8601 in UTC, which sorts in time order. */
export const instant = (msFromNow = 0) => new Date(Date.now() + msFromNow).toISOString();

/** A version 7 UUID. It starts with the time, so new rows share the last pages of an index. */
export function newId(now = Date.now()) {
  const time = now.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

/** For lookup keys that should not be stored as they are. */
export const fingerprint = (text) => hash('sha256', text, 'base64url');
