import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { routeForm } from '@seberang/domain/booking';
import { closedDays, openByDefault } from '@seberang/domain/closed-days';
import { useActiveBookings } from '../../api/bookings';
import { useOperator } from '../../api/operator';
import { useTariff } from '../../api/tariff';
import { DropoffCard } from '../../components/dropoff/DropoffCard';
import { useShipChoice } from '../../hooks/useShipChoice';
import { Banner } from '../../components/kit/Banner';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { Attempts } from '../../components/draft/Attempts';
import { RouteCards } from './RouteCards';
import { RoutePorts } from './RoutePorts';
import { StepFrame } from './StepFrame';
import { useText } from '../../stores/language';
import { useDropoffWindow } from '../../hooks/useDropoffWindow';
import { useFields } from '../../hooks/useForm';
import { useRefusal } from './useRefusal';
import { bookableRoute } from './rules';
import { isUnbookable } from '@seberang/domain/tariff';
import {
  editDraft,
  enterDate,
  noteShown,
  suggestDate,
  useDraft,
  useDraftFields,
} from '../../stores/draft';
import { layout } from '../../styles/layout';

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

/** Returns `dateOn(routeId)`: `date`, or the nearest open day if it was only suggested and is shut. */
function useDateOn(date) {
  const suggested = useDraft((draft) => Boolean(draft.dateSuggested)) ?? true;
  const operator = useOperator().data;
  const days = useDropoffWindow();
  return (routeId) => (suggested ? openByDefault(closedDays(operator, routeId), date, days) : date);
}

export function RouteScreen({ navigation }) {
  const text = useText();
  const fields = useDraftFields(shownHere);
  const tariff = useTariff((latest) => isUnbookable(latest, fields));
  const active = useActiveBookings();
  const dateOn = useDateOn(fields.dropoff_date);
  const date = dateOn(fields.route_id);
  const choice = useShipChoice(fields.route_id, date);
  const rules = { ...routeForm, route_id: bookableRoute(tariff.data) };
  // A saved date can lapse and a saved route can close, so their errors show at once.
  const form = useFields(rules, fields, editDraft, {
    refusal: useRefusal(),
    eager: ['route_id', 'dropoff_date'],
  });
  const routeError = form.errorOf('route_id');
  const dateError = form.errorOf('dropoff_date');
  // A draft can start with its route, and the closed days can come after the route was chosen.
  const dateMoved = fields.route_id && date !== fields.dropoff_date;
  // Such a draft has had no tap on a route to bring its date and ships into view.
  const dateUnseen = useDraft((draft) => Boolean(draft.fields.route_id) && !draft.shown);
  const showDate = () => form.focus('dropoff_date');

  function next() {
    if (dateMoved) suggestDate(date);
    noteShown(choice.chosen);
    navigation.navigate('Vehicle');
  }

  function choose(route_id) {
    editDraft({ route_id });
    if (dateOn(route_id) !== fields.dropoff_date) suggestDate(dateOn(route_id));
    // The date and the ships would otherwise pass unseen. The ships must be laid out first.
    requestAnimationFrame(showDate);
  }

  return (
    <StepFrame
      step="Route"
      tariff={tariff}
      fields={fields}
      button={{ label: text.steps.next, onPress: () => form.submit(next) }}
    >
      <Attempts active={active.data} />
      <ScrollTarget ref={form.anchor('route_id')}>
        {routeError && <Banner tone="danger" message={routeError} />}
        <RouteCards tariff={tariff.data} value={fields.route_id} onChoose={choose} />
      </ScrollTarget>
      <ScrollTarget ref={form.anchor('dropoff_date')}>
        <DropoffCard
          heading={
            choice.ships.length > 0 && (
              <View style={layout.row}>
                <RoutePorts routeId={fields.route_id} />
              </View>
            )
          }
          choice={choice}
          error={dateError}
          onChange={enterDate}
          onPick={suggestDate}
        />
      </ScrollTarget>
      {dateError && !routeError && <WhenInFront run={showDate} />}
      {dateUnseen && !routeError && <WhenInFront run={showDate} />}
      {dateMoved && <WhenInFront key={date} run={() => suggestDate(date)} />}
    </StepFrame>
  );
}
