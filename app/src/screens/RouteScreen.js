import { StyleSheet } from 'react-native';
import { routeForm } from '@seberang/domain/booking';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { useTariff } from '../api/tariff';
import { Card } from '../components/kit/Card';
import { ChoiceGroup } from '../components/kit/Choice';
import { DateField } from '../components/kit/DateField';
import { Banner } from '../components/kit/Banner';
import { ScrollTarget } from '../components/kit/ScrollArea';
import { RouteCard } from '../components/shipment/RouteCard';
import { StepFrame } from '../components/shipment/StepFrame';
import { useText } from '../stores/language';
import { useDropoffWindow } from '../hooks/useDropoffWindow';
import { useFields } from '../hooks/useForm';
import { useRefusal } from '../hooks/useRefusal';
import { bookableRoute } from '../shipment/rules';
import { editDraft, useDraftFields } from '../stores/draft';
import { space } from '../styles/theme';

const shownHere = ({ route_id, dropoff_date, size_class }) => ({
  route_id,
  dropoff_date,
  size_class,
});

export function RouteScreen({ navigation }) {
  const text = useText();
  const fields = useDraftFields(shownHere);
  const tariff = useTariff();
  const days = useDropoffWindow();
  const rules = { ...routeForm, route_id: bookableRoute(tariff.data) };
  // What is wrong with a saved choice shows at once: time or the operator changed, not the customer.
  const form = useFields(rules, fields, editDraft, {
    refusal: useRefusal(),
    eager: ['route_id', 'dropoff_date'],
  });
  const routeError = form.errorOf('route_id');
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
      <ScrollTarget ref={form.anchor('route_id')}>
        {routeError && <Banner tone="danger" message={routeError} />}
        <ChoiceGroup label={text.labels.route}>
          {ROUTE_IDS.map((route_id) => (
            <RouteCard
              key={route_id}
              tariff={tariff.data}
              routeId={route_id}
              chosen={route_id === fields.route_id}
              onPress={() => choose(route_id)}
            />
          ))}
        </ChoiceGroup>
      </ScrollTarget>
      <ScrollTarget ref={form.anchor('dropoff_date')}>
        <Card style={styles.date}>
          <DateField
            label={text.routeStep.date}
            hint={text.routeStep.dateHint}
            value={fields.dropoff_date}
            error={form.errorOf('dropoff_date')}
            onChange={(dropoff_date) => editDraft({ dropoff_date })}
            {...days}
          />
        </Card>
      </ScrollTarget>
    </StepFrame>
  );
}

const styles = StyleSheet.create({ date: { padding: space.l } });
