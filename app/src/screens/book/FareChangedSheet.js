import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';

/** Offers a booking at `price`, and hands that same price to `onConfirm`. */
export function FareChangedSheet({ was, price, onConfirm, ...sheet }) {
  const text = useText();
  return (
    <ConfirmSheet
      look="primary"
      title={text.review.fareChanged}
      body={text.review.fareChangedBody}
      confirm={text.review.confirmAt(price)}
      onConfirm={() => onConfirm(price)}
      keep={text.review.notNow}
      {...sheet}
    >
      <Rows
        rows={[
          [text.review.oldFare, formatPrice(was)],
          [text.review.newFare, formatPrice(price)],
        ]}
      />
    </ConfirmSheet>
  );
}
