import { whyNotTicked } from '@seberang/domain/sailing-desk';
import { useState } from 'react';
import { findByCode } from '../../api/bookingLookup';
import { useScans } from '../../components/desk/scans';
import { useText } from '../../stores/language';
import { tick } from '../../stores/ticks';
import { hideToast, showToast } from '../../stores/toast';

/**
 * Ticks each scanned vehicle in `list`. One that cannot be ticked joins `refused`, which stays until
 * it is dismissed, since a clerk reads it after many more scans. `onScan` hears of every scan.
 */
export function useScanTicks({ resource, list, saving, onScan }) {
  const words = useText().sailingVehicles.scan;
  const [refused, setRefused] = useState([]);
  const without = (code) => (before) => before.filter((one) => one.code !== code);

  function accept({ id, plate, booking_code }) {
    tick(list.key, [id], true);
    setRefused(without(booking_code));
    showToast(words.ticked(plate));
  }
  function refuse(code, why, booking) {
    hideToast();
    setRefused((before) => [{ code, why, booking }, ...without(code)(before)]);
  }
  // The list can be some seconds old, so the server has the last word on what is not in it.
  function judge(code, booking) {
    const why = whyNotTicked(list.action, resource.data.sailing, booking);
    if (why) return refuse(code, why, booking);
    accept(booking);
    return resource.refresh();
  }

  useScans((code) => {
    onScan();
    const listed = list.vehicles.find(({ booking_code }) => booking_code === code);
    if (saving) return refuse(code, 'saving', listed);
    if (listed) return accept(listed);
    return findByCode(code).then(
      (booking) => judge(code, booking),
      () => refuse(code, 'unreachable'),
    );
  });

  return { refused, dismiss: () => setRefused([]) };
}
