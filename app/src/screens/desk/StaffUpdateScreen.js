import { useBooking } from '../../api/bookings';
import { useSailings } from '../../api/sailings';
import { CustomerContact } from '../../components/account/CustomerContact';
import { Timeline } from '../../components/booking/Timeline';
import { BookingParticulars } from './BookingParticulars';
import { BookingSummary, MayCollect } from './BookingSummary';
import { ClassCorrection } from './ClassCorrection';
import { SailingField } from './SailingChoice';
import { Overtaken, UpdateForm } from './UpdateForm';
import { PageFrame } from './UpdateFrames';
import { UpdateSheet } from './UpdateSheet';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Placeholder } from '../../components/kit/EmptyState';
import { useStatusUpdate } from './useStatusUpdate';
import { finishBooking } from '../../stores/desk';
import { useText } from '../../stores/language';

function Loaded({ resource, Frame, onClose }) {
  const text = useText();
  const booking = resource.data;
  const update = useStatusUpdate(booking, onClose);
  const { form, write, proposal, overtaken } = update;
  const sailings =
    useSailings().data?.filter(({ route_id }) => route_id === booking.route_id) ?? [];
  const footer = update.choices.length > 0 && (
    <Button
      autoFocus
      label={text.staffUpdate.save}
      disabled={write.button.disabled}
      onPress={update.propose}
    />
  );

  return (
    <Frame resource={resource} footer={footer} onClose={onClose}>
      {overtaken && <Overtaken status={booking.status} overtaken={overtaken} />}
      <Card>
        <BookingSummary booking={booking} />
        {booking.customer && <CustomerContact customer={booking.customer} />}
        <UpdateForm update={update}>
          <ClassCorrection booking={booking} />
          {booking.status === 'arrived' && booking.collector_name && (
            <MayCollect booking={booking} />
          )}
          {form.values.status === 'dispatched' && <SailingField sailings={sailings} form={form} />}
        </UpdateForm>
      </Card>
      <BookingParticulars booking={booking} sailings={sailings} />
      {booking.events ? (
        <Timeline booking={booking} />
      ) : (
        <Placeholder resource={resource} cards={1} />
      )}
      {proposal && (
        <UpdateSheet
          booking={booking}
          sailing={sailings.find(({ id }) => id === proposal.sailing_id)}
          update={update}
        />
      )}
    </Frame>
  );
}

/** One booking at the desk, in a `Frame` from UpdateFrames.js. A saved state calls `onClose`. */
export function StaffUpdate(props) {
  const { resource, Frame, onClose } = props;
  return resource.data ? <Loaded {...props} /> : <Frame resource={resource} onClose={onClose} />;
}

export function StaffUpdateScreen({ navigation, route }) {
  const resource = useBooking(route.params.id);
  function close() {
    navigation.goBack();
    finishBooking();
  }
  return <StaffUpdate resource={resource} Frame={PageFrame} onClose={close} />;
}
