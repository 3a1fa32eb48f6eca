import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { routeForm } from '@seberang/domain/booking';
import { useActiveBookings } from '../../api/bookings';
import { useSailings } from '../../api/sailings';
import { useTariff } from '../../api/tariff';
import { ExpectedSailing } from '../../components/booking/ExpectedSailing';
import { Card } from '../../components/kit/Card';
import { DateField } from '../../components/kit/DateField';
import { Banner } from '../../components/kit/Banner';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { Attempts } from '../../components/draft/Attempts';
import { RouteCards } from './RouteCards';
import { StepFrame } from './StepFrame';
import { useText } from '../../stores/language';
import { useDropoffWindow } from '../../hooks/useDropoffWindow';
import { useFields } from '../../hooks/useForm';
import { useRefusal } from './useRefusal';
import { bookableRoute } from './rules';
import { isUnbookable } from '@seberang/domain/tariff';
import { editDraft, useDraftFields } from '../../stores/draft';
import { space } from '../../styles/theme';

const shownHere = ({ route_id, dropoff_date, size_class }) => ({
  route_id,
  dropoff_date,
  size_class,
});

/** Calls `run` once this has been laid out on the screen in front. */
function WhenInFront({ run }) {
  const inFront = useIsFocused();
  const onFrame = useEffectEvent(run);
  useEffect(() => {
    const frame = inFront && requestAnimationFrame(() => onFrame());
    return () => cancelAnimationFrame(frame);
  }, [inFront]);
  return null;
}

export function RouteScreen({ navigation }) {
  const text = useText();
  const fields = useDraftFields(shownHere);
  const tariff = useTariff((latest) => isUnbookable(latest, fields));
  const sailings = useSailings().data;
  const active = useActiveBookings();
  const days = useDropoffWindow();
  const rules = { ...routeForm, route_id: bookableRoute(tariff.data) };
  // A saved date can lapse and a saved route can close, so their errors show at once.
  const form = useFields(rules, fields, editDraft, {
    refusal: useRefusal(),
    eager: ['route_id', 'dropoff_date'],
  });
  const routeError = form.errorOf('route_id');
  const dateError = form.errorOf('dropoff_date');
  const next = () => form.submit(() => navigation.navigate('Vehicle'));

  function choose(route_id) {
    editDraft({ route_id });
    form.focus('dropoff_date'); // On a short screen the date would otherwise pass unseen.
  }

  return (
    <StepFrame
      step="Route"
      tariff={tariff}
      fields={fields}
      button={{ label: text.steps.next, onPress: next }}
    >
      <Attempts active={active.data} />
      <ScrollTarget ref={form.anchor('route_id')}>
        {routeError && <Banner tone="danger" message={routeError} />}
        <RouteCards tariff={tariff.data} value={fields.route_id} onChoose={choose} />
      </ScrollTarget>
      <ScrollTarget ref={form.anchor('dropoff_date')}>
        <Card style={styles.date}>
          <DateField
            label={text.routeStep.date}
            hint={text.routeStep.dateHint}
            value={fields.dropoff_date}
            error={dateError}
            onChange={(dropoff_date) => editDraft({ dropoff_date })}
            {...days}
          />
          {!dateError && (
            <ExpectedSailing
              routeId={fields.route_id}
              dropoffDate={fields.dropoff_date}
              sailings={sailings}
            />
          )}
        </Card>
      </ScrollTarget>
      {dateError && !routeError && <WhenInFront run={() => form.focus('dropoff_date')} />}
    </StepFrame>
  );
}

const styles = StyleSheet.create({ date: { padding: space.l } });
