import { text } from '../../config/text';
import { statusLooks } from '../../styles/symbols';
import { Pill } from '../kit/Pill';

export const StatusPill = ({ status, ground }) => (
  <Pill label={text.statuses[status]} ground={ground} {...statusLooks[status]} />
);
