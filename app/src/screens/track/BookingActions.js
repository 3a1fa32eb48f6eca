import { StyleSheet } from 'react-native';
import { mayChange } from '@seberang/domain/booking-change';
import { isVisitDue } from '@seberang/domain/port-visit';
import { isActive } from '@seberang/domain/status';
import { useMailWrites } from '../../api/mailUpdates';
import { Card } from '../../components/kit/Card';
import { MenuRow } from '../../components/kit/MenuRow';
import { MailUpdatesOffer } from '../../components/mail/MailUpdates';
import { useDropoffWindow } from '../../hooks/useDropoffWindow';
import { useText } from '../../stores/language';
import { space } from '../../styles/theme';
import { DraftSheet } from './DraftCard';
import { ConfirmationRows, ShareRow } from './PassOn';
import { PortRow } from './PortDetails';
import { useNewShipment } from './useNewShipment';

/** Starts a draft on this booking's route, and on its date while that can still be booked. */
function ShipAnother({ booking: { route_id, dropoff_date } }) {
  const text = useText();
  const shipment = useNewShipment();
  const { earliest } = useDropoffWindow();
  const fields = dropoff_date < earliest ? { route_id } : { route_id, dropoff_date };
  return (
    <>
      <MenuRow icon="plus" label={text.detail.another} onPress={() => shipment.start(fields)} />
      {shipment.question && <DraftSheet {...shipment.question} />}
    </>
  );
}

/** All else that can be done from a booking, one row each. */
export function BookingActions({ booking, arrival, operator, onCollector }) {
  const { collector } = useText().change;
  const mailWrites = useMailWrites();
  const { status, collector_name } = booking;
  const active = isActive(status);
  const portIsOnTicket = isVisitDue(status) && arrival.kind !== 'missed';
  return (
    <Card style={styles.card}>
      {active && <MailUpdatesOffer writes={mailWrites} />}
      {active && !portIsOnTicket && <PortRow booking={booking} operator={operator} />}
      {mayChange('customer', status, 'collector_name') && (
        <MenuRow
          icon="account-key-outline"
          label={collector.title}
          detail={collector_name ? collector.youOr(collector_name) : collector.you}
          onPress={onCollector}
        />
      )}
      {active && <ShareRow {...{ booking, arrival, operator }} />}
      {status !== 'cancelled' && <ConfirmationRows {...{ booking, arrival, operator }} />}
      <ShipAnother booking={booking} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.m, paddingVertical: space.m } });
