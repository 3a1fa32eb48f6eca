import { usualClassOf } from '@seberang/domain/class-advice';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';
import { MayCollect } from './BookingSummary';

/** Asks before a state is saved. `sailing` is the one that a dispatch names. */
export function UpdateSheet({ booking, sailing, update }) {
  const text = useText();
  const words = text.staffUpdate;
  const { status, note } = update.proposal;
  const cancelling = status === 'cancelled';
  const usual = !cancelling && usualClassOf(booking);
  const rows = [
    [words.sailing, sailing && words.sailingName(sailing)],
    [text.labels.note, note],
  ];
  return (
    <ConfirmSheet
      enterConfirms={!cancelling}
      look={cancelling ? 'danger' : 'primary'}
      title={words.confirmTitle(booking.plate, status)}
      body={words.confirmBody(booking)}
      confirm={words.confirm}
      keep={words.keep}
      write={update.write}
      onConfirm={update.save}
      onClose={update.withdraw}
    >
      {status === 'collected' && <MayCollect booking={booking} />}
      {usual && <Banner tone="warning" message={words.wrongClass(booking, usual)} />}
      {(sailing || note) && <Rows rows={rows} />}
    </ConfirmSheet>
  );
}
