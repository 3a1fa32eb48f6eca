import { useText } from '../../stores/language';
import { statusLooks } from '../../styles/symbols';
import { Pill } from '../kit/Pill';

export function StatusPill({ status, ground }) {
  const text = useText();
  return <Pill label={text.statuses[status]} ground={ground} {...statusLooks[status]} />;
}
