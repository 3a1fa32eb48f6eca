import { finishCode, makeCode, queueCode } from '../../accounts/code-queue.js';

/**
 * Resolves to `{ code, longCode }` as if they had been mailed, or to `{}` when a limit forbids it.
 * It is all one transaction, so that a running sender never sees them.
 */
export const issueCode = (db, user_id, purpose, { delivered = true } = {}) =>
  db.transaction(async (tx) => {
    const { id } = await queueCode(tx, user_id, purpose);
    if (!id) return {};
    const codes = await makeCode(tx, { id, user_id, purpose });
    await finishCode(tx, { id }, delivered);
    return codes;
  });
