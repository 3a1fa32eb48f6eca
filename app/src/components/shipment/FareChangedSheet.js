import { formatPrice } from '@seberang/domain/money';
import { text } from '../../config/text';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Rows } from '../kit/Rows';

export const FareChangedSheet = ({ was, now, ...sheet }) => (
  <ConfirmSheet
    look="primary"
    title={text.review.fareChanged}
    body={text.review.fareChangedBody}
    confirm={text.review.confirmAt(now)}
    keep={text.review.notNow}
    {...sheet}
  >
    <Rows
      rows={[
        [text.review.oldFare, formatPrice(was)],
        [text.review.newFare, formatPrice(now)],
      ]}
    />
  </ConfirmSheet>
);
