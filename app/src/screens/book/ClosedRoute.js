import { Banner } from '../../components/kit/Banner';
import { useText } from '../../stores/language';
import { isClosed } from '@seberang/domain/tariff';

/** Says that the chosen route has stopped taking bookings, for as long as that is so. */
export function ClosedRoute({ tariff, fields, onChange }) {
  const text = useText();
  if (!isClosed(tariff, fields)) return null;
  return (
    <Banner
      urgent
      tone="danger"
      message={text.messages.routeUnavailable}
      action={{ label: text.review.changeRoute, onPress: onChange }}
    />
  );
}
