import { useBooking } from '../api/bookings';
import { CustomerContact } from '../components/account/CustomerContact';
import { BookingFrame } from '../components/booking/BookingFrame';
import { BookingTicket } from '../components/booking/BookingTicket';
import { Timeline } from '../components/booking/Timeline';
import { UpdateForm } from '../components/booking/UpdateForm';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { ConfirmSheet } from '../components/kit/ConfirmSheet';
import { Placeholder } from '../components/kit/EmptyState';
import { Banner } from '../components/kit/Banner';
import { Rows } from '../components/kit/Rows';
import { useText } from '../stores/language';
import { useStatusUpdate } from '../hooks/useStatusUpdate';

export function StaffUpdateScreen({ route }) {
  const text = useText();
  const { id } = route.params;
  const resource = useBooking(id);
  const update = useStatusUpdate(id, resource.data?.status);
  const { choices, write, proposal } = update;
  const words = text.update;
  const footer = choices.length > 0 && (
    <Button label={words.save} disabled={write.button.disabled} onPress={update.propose} />
  );

  return (
    <BookingFrame title={words.title} resource={resource} footer={footer}>
      {(booking) => (
        <>
          <BookingTicket booking={booking} />
          <Card>
            {update.overtaken && (
              <Banner urgent tone="danger" message={words.overtaken(booking.status)} />
            )}
            <UpdateForm choices={choices} form={update.form} />
          </Card>
          {booking.events ? (
            <>
              {booking.customer && (
                <Card>
                  <CustomerContact customer={booking.customer} />
                </Card>
              )}
              <Timeline booking={booking} />
            </>
          ) : (
            <Placeholder resource={resource} cards={1} />
          )}
          {proposal && (
            <ConfirmSheet
              look={proposal.status === 'cancelled' ? 'danger' : 'primary'}
              title={words.confirmTitle(proposal.status)}
              body={words.confirmBody(booking)}
              confirm={words.confirm}
              keep={words.keep}
              write={write}
              onConfirm={update.save}
              onClose={update.withdraw}
            >
              {proposal.note && <Rows rows={[[text.labels.note, proposal.note]]} />}
            </ConfirmSheet>
          )}
        </>
      )}
    </BookingFrame>
  );
}
