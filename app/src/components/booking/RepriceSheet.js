import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Rows } from '../kit/Rows';

/** Shows both fares before `booking` is changed to `sizeClass` at `price`, which `onConfirm` is given. */
export function RepriceSheet({ booking, sizeClass, price, onConfirm, ...sheet }) {
  const words = useText().change.reprice;
  return (
    <ConfirmSheet
      look="primary"
      title={words.title}
      body={words.body(booking)}
      confirm={words.confirm(price)}
      onConfirm={() => onConfirm(price)}
      keep={words.keep}
      {...sheet}
    >
      <Rows
        rows={[
          [words.was(booking.size_class), formatPrice(booking.quoted_price_myr)],
          [words.now(sizeClass), formatPrice(price)],
        ]}
      />
    </ConfirmSheet>
  );
}
