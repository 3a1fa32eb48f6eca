import { isOpenOn } from '@seberang/domain/closed-days';
import { arrivalChange } from '@seberang/domain/ship-choice';
import { ArrivalChanged, PortShut } from '../../components/dropoff/Notices';
import { arrivalShownFor } from '../../draft/dropoff';
import { useDraft } from '../../stores/draft';
import { useText } from '../../stores/language';

/** On Review: that the port is shut that day, or that the ship is not what the Route step showed. */
export function DropoffNews({ choice: { trip, closed, chosen, loaded }, locked, onChange }) {
  const text = useText();
  const shown = useDraft((draft) => arrivalShownFor(draft.shown, trip));
  const change = loaded && arrivalChange(shown, chosen);
  const action = (label) => ({ label, disabled: locked, onPress: onChange });
  return (
    <>
      {change && <ArrivalChanged change={change} action={action(text.shipChoice.seeShips)} />}
      {!isOpenOn(closed, trip.dropoff_date) && (
        <PortShut trip={trip} action={action(text.review.changeDate)} />
      )}
    </>
  );
}
