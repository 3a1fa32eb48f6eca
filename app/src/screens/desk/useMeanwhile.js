import { changesBetween } from '@seberang/domain/booking-change';
import { useState } from 'react';
import { useIsRead } from '../../api/bookingLookup';
import { isOwnChange } from '../../api/bookingWrites';

/**
 * What others have changed in a booking since the clerk opened it: its `changes`, and whether the
 * latest `moved` it. It is undefined while there are none.
 * `wanted` is the status that the clerk was being asked about then. The device's copy stands in until
 * the booking is first read, and that read is news only if the clerk has already acted on the copy.
 */
export function useMeanwhile(booking, { wanted, mayBeOwnMove }) {
  const isRead = useIsRead(booking.id);
  const [seen, setSeen] = useState({ booking, isRead });
  const [meanwhile, setMeanwhile] = useState();

  const isNewer = booking.revision !== seen.booking.revision;
  if (!mayBeOwnMove && (isNewer || isRead !== seen.isRead)) {
    const changes = changesBetween(seen.booking, booking);
    const isNews = isNewer && (seen.isRead || wanted) && !isOwnChange(booking);
    if (isNews && Object.keys(changes).length > 0) {
      setMeanwhile({
        changes: { ...meanwhile?.changes, ...changes },
        moved: Boolean(changes.status),
        wanted,
      });
    }
    setSeen({ booking, isRead });
  }
  return meanwhile;
}
