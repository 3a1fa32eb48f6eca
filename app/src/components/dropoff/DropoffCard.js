import { StyleSheet } from 'react-native';
import { isOpenOn, nearestOpenDay } from '@seberang/domain/closed-days';
import { useDropoffWindow } from '../../hooks/useDropoffWindow';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { space } from '../../styles/theme';
import { Banner } from '../kit/Banner';
import { Card } from '../kit/Card';
import { DateField } from '../kit/DateField';
import { PortShut } from './Notices';
import { ShipList } from './ShipList';

/** What is amiss with a date that can be booked all the same. */
function DateAdvice({ choice: { trip, closed, ships, chosen }, onPick }) {
  const words = useText().shipChoice;
  const days = useDropoffWindow();
  const shut = !isOpenOn(closed, trip.dropoff_date);
  const nearest = shut && nearestOpenDay(closed, trip.dropoff_date, days);
  const move = nearest && { label: words.nearest(nearest), onPress: () => onPick(nearest) };
  return (
    <>
      {shut && <PortShut trip={trip} action={move} />}
      {!chosen && ships.length > 0 && <Banner icon="ferry" message={words.none} />}
    </>
  );
}

/**
 * The drop-off date of a `useShipChoice`, and its ships. `onChange` is given a date that was entered,
 * and `onPick` one that came with a ship or was offered.
 */
export function DropoffCard({ heading, choice, error, onChange, onPick = onChange }) {
  const text = useText();
  const days = useDropoffWindow();
  const today = useToday();
  const { route_id, dropoff_date } = choice.trip;
  const advisable = route_id && dropoff_date >= today && dropoff_date <= days.latest && !error;
  return (
    <Card style={styles.card}>
      {heading}
      <DateField
        {...days}
        label={text.routeStep.date}
        hint={text.routeStep.dateHint}
        value={dropoff_date}
        error={error}
        onChange={onChange}
      />
      {Boolean(advisable) && <DateAdvice choice={choice} onPick={onPick} />}
      <ShipList choice={choice} onPick={onPick} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.l, gap: space.m } });
