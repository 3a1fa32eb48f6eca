import { useEffect, useEffectEvent } from 'react';
import { watchFields } from './fieldScans';
import { ScannerKeys } from './ScannerKeys';
import { deliverScan } from './scans';

/** The one listener for every staff screen. `onScan` gets the scans that no screen has asked for. */
export function ScanListener({ onScan }) {
  const deliver = (code) => deliverScan(code, onScan);
  const scanned = useEffectEvent(deliver);
  useEffect(() => watchFields(scanned), []);
  return <ScannerKeys onScan={deliver} />;
}
