import { useState } from 'react';

function follow(held, subject, current, inFront) {
  const fresh = { subject, price: current };
  if (held.subject !== subject || (!inFront && held.price !== current)) return fresh;
  const cameOrWent = Boolean(current) !== Boolean(held.price);
  return cameOrWent ? { ...fresh, was: held.price ?? held.was } : held;
}

/**
 * Review's one `price`: the fare as it first showed, so that no refresh moves it under the
 * customer's thumb. It is dropped while there is no `current` fare. `was` is the price that it took
 * over from. Review is rendered before it is `inFront`, and until then follows the current fare.
 *
 * `offer(price)` moves it and starts `asking` about it. The question ends with that price.
 */
export function useHeldPrice(current, { route_id, size_class }, inFront) {
  const subject = `${route_id} ${size_class}`;
  const [kept, keep] = useState({ subject, price: current });
  const held = follow(kept, subject, current, inFront);
  if (held !== kept) keep(held);
  return {
    price: held.price,
    was: held.was,
    asking: Boolean(held.asking),
    offer: (price, was) => keep({ subject, price, was, asking: true }),
    stopAsking: () => keep((now) => ({ ...now, asking: false })),
  };
}
