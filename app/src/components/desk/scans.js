import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

let taker;

/** Gives the scans to this screen while it is in front, as `handler(bookingCode)`. */
export function useScans(handler) {
  const latest = useRef(handler);
  useEffect(() => void (latest.current = handler));
  useFocusEffect(
    useCallback(() => {
      taker = latest;
      return () => void (taker === latest && (taker = undefined));
    }, []),
  );
}

/** Hands a scan to the screen that has asked for them, or else to `otherwise`. */
export const deliverScan = (code, otherwise) => (taker?.current ?? otherwise)(code);
