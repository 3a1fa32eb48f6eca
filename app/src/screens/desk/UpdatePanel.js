import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useBooking } from '../../api/bookings';
import { unsentNote } from '../../stores/desk';
import { DiscardNoteSheet } from './DiscardNoteSheet';
import { OpenBooking } from './OpenBooking';
import { StaffUpdate } from './StaffUpdate';
import { PanelFrame } from './UpdateFrames';

/** A listed booking is read again when its row changes or goes, so one poll serves them both. */
function useListedBooking(id, rows) {
  const revision = rows?.find((row) => row.id === id)?.revision;
  const resource = useBooking(id, { live: revision === undefined });
  const seen = useRef(revision);
  const refresh = useEffectEvent(resource.refresh);
  useEffect(() => {
    if (revision !== seen.current) refresh();
    seen.current = revision;
  }, [revision]);
  return resource;
}

function Panel({ id, rows, onClose }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <StaffUpdate
        resource={useListedBooking(id, rows)}
        Frame={PanelFrame}
        onSaved={onClose}
        onClose={() => (unsentNote(id).trim() ? setAsking(true) : onClose())}
      />
      {asking && <DiscardNoteSheet id={id} onLeave={onClose} onStay={() => setAsking(false)} />}
    </>
  );
}

/** The booking that `reference` names, beside the queue's `rows`. */
export const UpdatePanel = ({ reference, rows, onClose }) => (
  <OpenBooking reference={reference} Frame={PanelFrame} onClose={onClose}>
    {(id) => <Panel id={id} rows={rows} onClose={onClose} />}
  </OpenBooking>
);
