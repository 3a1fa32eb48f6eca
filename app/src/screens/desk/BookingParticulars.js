import { useNavigation } from '@react-navigation/native';
import { changeableFields } from '@seberang/domain/booking-change';
import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Rows } from '../../components/kit/Rows';
import { ChangeSailing } from './SailingChoice';

/** The rest of a booking, with the ways to change it. */
export function BookingParticulars({ booking }) {
  const text = useText();
  const navigation = useNavigation();
  const { id, status, sailing, expected_sailing: expected } = booking;
  return (
    <Card>
      <Rows
        rows={[
          [text.labels.dropoff, text.date(booking.dropoff_date)],
          [text.staffUpdate.sailing, sailing && text.staffUpdate.sailingName(sailing)],
          [text.staffUpdate.expectedSailing, expected && text.staffUpdate.sailingName(expected)],
          [text.labels.fare, formatPrice(booking.quoted_price_myr)],
          [text.labels.note, booking.note],
          [text.labels.email, booking.customer?.email],
        ]}
      />
      {status === 'dispatched' && <ChangeSailing booking={booking} />}
      {changeableFields('staff', status).includes('plate') && (
        <Button
          look="secondary"
          icon="pencil"
          label={text.staffUpdate.change}
          onPress={() => navigation.navigate('ChangeBooking', { id })}
        />
      )}
    </Card>
  );
}
