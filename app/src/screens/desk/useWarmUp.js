import { usualClassOf } from '@seberang/domain/class-advice';
import { formatPhone } from '@seberang/domain/phone';
import { useEffect } from 'react';

/** Long enough for the queue to have been drawn. */
const PAUSE_MS = 300;

/**
 * The vehicle list and the numbering plan are read on first use, which would be a quarter of the time to
 * open the first booking. This reads them for any `row` while the clerk looks at the queue.
 */
export function useWarmUp(row) {
  useEffect(() => {
    if (!row) return undefined;
    const timer = setTimeout(() => {
      usualClassOf({ ...row, status: 'confirmed' });
      if (row.customer) formatPhone(row.customer.phone);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [row]);
}
