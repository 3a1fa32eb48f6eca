import { usualClassOf } from '@seberang/domain/class-advice';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';
import { HandoverSheet } from './HandoverSheet';
import { MayCollect } from './BookingSummary';
import { useRouteSailings } from './SailingChoice';
import { EarlyNotice, Warnings } from './Warnings';

function NamedSailing({ booking, id }) {
  const words = useText().staffUpdate;
  const sailing = useRouteSailings(booking).find((one) => one.id === id);
  if (!id) return <Banner tone="warning" message={words.noShip} />;
  return sailing && <Rows rows={[[words.sailing, words.sailingName(sailing)]]} />;
}

/** Asks before a status is saved. Enter answers only for this port's counter work. */
export function UpdateSheet({ update }) {
  const text = useText();
  const words = text.staffUpdate;
  const { booking, byEnter } = update;
  const { status, note, sailing_id } = update.proposal;
  const usual = status !== 'cancelled' && usualClassOf(booking);
  const handingOver = status === 'collected';
  const Question = handingOver && booking.collector_name ? HandoverSheet : ConfirmSheet;
  return (
    <Question
      booking={booking}
      enterConfirms={byEnter}
      look={status === 'cancelled' ? 'danger' : 'primary'}
      title={words.confirmTitle(booking.plate, status)}
      body={words.confirmBody(booking)}
      confirm={words.confirm}
      keep={words.keep}
      write={update.write}
      onConfirm={(taker = handingOver ? 'customer' : undefined) => update.save(taker)}
      onClose={update.withdraw}
    >
      <Warnings update={update} />
      {status === 'received_at_port' && <EarlyNotice update={update} />}
      {status === 'dispatched' && <NamedSailing booking={booking} id={sailing_id} />}
      {handingOver && <MayCollect booking={booking} />}
      {usual && <Banner tone="warning" message={words.wrongClass(booking, usual)} />}
      {note && <Rows rows={[[text.labels.note, note]]} />}
    </Question>
  );
}
