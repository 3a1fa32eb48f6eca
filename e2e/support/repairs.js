import { undoMove } from '../../server/repairs/undo-move.js';
import { undoStatus } from '../../server/repairs/undo-status.js';

/** How the operator and a clerk take back a slip, as steps of the world. */
export const repairSteps = (db, call, clerk) => ({
  /** `bookings undo`. Resolves to the booking as staff now see it. */
  async undo({ id }, reason = 'Entered by mistake', status = undefined) {
    return (await db.transaction((tx) => undoStatus(tx, { id }, { reason, status }))).booking;
  },
  /** `sailings undo`. Resolves to the sailing. */
  async undoSailing({ id }, reason = 'Entered by mistake', move = undefined) {
    return (await db.transaction((tx) => undoMove(tx, id, { reason, move }))).sailing;
  },
  withdrawNote: async ({ id }, sequence) =>
    (await call('DELETE', `/bookings/${id}/notes/${sequence}`, clerk.token, {})).booking,
});
