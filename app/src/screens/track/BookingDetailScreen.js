import { useRef } from 'react';
import { mayChange } from '@seberang/domain/booking-change';
import { arrivalOf } from '@seberang/domain/arrival';
import { isActive } from '@seberang/domain/status';
import { useBooking } from '../../api/bookings';
import { useCancelBooking } from '../../api/bookingWrites';
import { useMailWrites } from '../../api/mailUpdates';
import { useOperator } from '../../api/operator';
import { BookingFrame } from '../../components/booking/BookingFrame';
import { VehicleAndFare } from './VehicleAndFare';
import { CancelBooking } from './CancelBooking';
import { ConfirmationRows } from './ConfirmationRows';
import { StatusTicket } from './StatusTicket';
import { Timeline } from '../../components/booking/Timeline';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Placeholder } from '../../components/kit/EmptyState';
import { MenuRow } from '../../components/kit/MenuRow';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { Text } from '../../components/kit/Text';
import { MailUpdatesOffer } from '../../components/mail/MailUpdates';
import { PortCard } from './PortCard';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';

export function BookingDetailScreen({ route, navigation }) {
  const text = useText();
  const { id } = route.params;
  const resource = useBooking(id);
  const operator = useOperator().data;
  const cancel = useCancelBooking(resource.data);
  const mailWrites = useMailWrites();
  const top = useRef(null);
  const day = useToday();
  const arrival = resource.data && arrivalOf(resource.data, day);
  const change = (part) => () => navigation.navigate('ChangeBooking', { id, part });
  const { collector } = text.change;
  const title = resource.data ? text.detail.titleFor(resource.data) : text.detail.title;

  return (
    <BookingFrame title={title} resource={resource}>
      {(booking) => (
        <>
          <ScrollTarget ref={top}>
            <StatusTicket booking={booking} arrival={arrival} onNewDate={change('date')} />
          </ScrollTarget>
          {booking.events ? (
            <Timeline booking={booking} />
          ) : (
            <Placeholder resource={resource} cards={1} />
          )}
          {isActive(booking.status) && <MailUpdatesOffer writes={mailWrites} />}
          <Card>
            <Text variant="lead" heading={2}>
              {text.detail.vehicleAndFare}
            </Text>
            <VehicleAndFare booking={booking} />
            {mayChange('customer', booking.status, 'plate') && (
              <Button
                look="secondary"
                icon="pencil"
                label={text.change.action}
                onPress={change()}
              />
            )}
          </Card>
          <PortCard booking={booking} operator={operator} />
          {booking.status !== 'cancelled' && (
            <Card>
              {mayChange('customer', booking.status, 'collector_name') && (
                <MenuRow
                  icon="account-key-outline"
                  label={collector.title}
                  detail={
                    booking.collector_name ? collector.youOr(booking.collector_name) : collector.you
                  }
                  onPress={change('collector')}
                />
              )}
              <ConfirmationRows booking={booking} arrival={arrival} operator={operator} />
            </Card>
          )}
          <CancelBooking booking={booking} write={cancel} onDone={() => top.current?.focus()} />
        </>
      )}
    </BookingFrame>
  );
}
