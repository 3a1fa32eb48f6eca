import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';

export function FareChangedSheet({ was, now, ...sheet }) {
  const text = useText();
  return (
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
}
