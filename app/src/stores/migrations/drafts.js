/** Format 1 kept only an attempt's price. The draft's fields may have been edited since it was sent. */
function draft({ sentPrice, missed, ...rest }) {
  const attempt = { fields: null, price: sentPrice ?? null, missed: !sentPrice };
  return { ...rest, attempts: sentPrice || missed ? [attempt] : [] };
}

/** Takes the drafts by user id. */
export const draftsToFormat2 = (drafts) =>
  Object.fromEntries(Object.entries(drafts).map(([userId, saved]) => [userId, draft(saved)]));
