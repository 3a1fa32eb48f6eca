import { useText } from '../../stores/language';
import { Banner } from '../kit/Banner';

/** Says that a `trip`'s port is shut on its drop-off date, which may be `booked` already. */
export function PortShut({ trip, booked, action }) {
  const words = useText().shipChoice;
  const message = booked ? words.dueWhenShut(trip) : words.shut(trip);
  return <Banner tone="warning" icon="calendar-remove" message={message} action={action} />;
}

/** Says that an arrival is not the one that was shown before. `change` is an `arrivalChange`. */
export function ArrivalChanged({ change, action }) {
  const words = useText().shipChoice;
  return (
    <Banner
      urgent
      tone="warning"
      title={words.changedTitle}
      message={words.changed(change)}
      action={action}
    />
  );
}
