import { useBooking } from '../../api/bookings';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { finishBooking, useUnsentNote } from '../../stores/desk';
import { DiscardNoteSheet } from './DiscardNoteSheet';
import { OpenBooking } from './OpenBooking';
import { StaffUpdate } from './StaffUpdate';
import { PageFrame } from './UpdateFrames';

function Page({ id }) {
  const guard = useLeaveGuard(useUnsentNote(id).trim() !== '');
  function onSaved() {
    guard.finish();
    finishBooking();
  }
  return (
    <>
      <StaffUpdate resource={useBooking(id)} Frame={PageFrame} onSaved={onSaved} />
      {guard.asking && <DiscardNoteSheet id={id} onLeave={guard.leave} onStay={guard.stay} />}
    </>
  );
}

export const StaffUpdateScreen = ({ route }) => (
  <OpenBooking reference={route.params.id} Frame={PageFrame}>
    {(id) => <Page id={id} />}
  </OpenBooking>
);
