import { useBookingId } from '../../api/bookingLookup';
import { useOpening } from '../../stores/desk';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';
import { EmptyState, Placeholder } from '../../components/kit/EmptyState';

function Lookup({ reference, Frame, onClose, children }) {
  const words = useText().queue;
  const { id, missing, lookup } = useBookingId(reference);
  if (id) return children(id);
  return (
    <Frame resource={{ ...lookup, data: reference }} onClose={onClose}>
      {missing ? (
        <EmptyState icon="magnify" title={words.unknownId(reference)} body={words.unknownIdBody} />
      ) : (
        <>
          <Banner tone="neutral" icon="qrcode-scan" message={words.lookingFor(reference)} />
          <Placeholder resource={lookup} cards={1} />
        </>
      )}
    </Frame>
  );
}

/**
 * Calls `children` with the id of the booking that `reference` names, an id or a scanned booking ID.
 * Until then, its `Frame` says what it is looking for. Each opening starts afresh.
 */
export const OpenBooking = (props) => (
  <Lookup key={`${props.reference} ${useOpening()}`} {...props} />
);
