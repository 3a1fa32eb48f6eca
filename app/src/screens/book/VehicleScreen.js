import { NOTE_LIMIT, vehicleForm } from '@seberang/domain/booking';
import { useBookingList } from '../../api/bookingList';
import { useActiveBookings } from '../../api/bookings';
import { useTariff } from '../../api/tariff';
import { Card } from '../../components/kit/Card';
import { TextField } from '../../components/kit/TextField';
import { Attempts } from '../../components/draft/Attempts';
import { ClosedRoute } from './ClosedRoute';
import { EarlierVehicles } from './EarlierVehicles';
import { StepFrame } from './StepFrame';
import { VehicleFields } from '../../components/vehicle/VehicleFields';
import { VehicleTypeField } from './VehicleTypeField';
import { useText } from '../../stores/language';
import { useFields } from '../../hooks/useForm';
import { useRefusal } from './useRefusal';
import { bookableClass, bookablePlate } from './rules';
import { isClosed, isUnbookable } from '@seberang/domain/tariff';
import { editDraft, fillVehicle, useDraftFields } from '../../stores/draft';

export function VehicleScreen({ navigation }) {
  const text = useText();
  const fields = useDraftFields();
  const tariff = useTariff((latest) => isUnbookable(latest, fields));
  const active = useActiveBookings();
  const past = useBookingList({ status: 'past' });
  const rules = {
    ...vehicleForm,
    size_class: bookableClass(tariff.data),
    plate: bookablePlate(active.data),
  };
  const form = useFields(rules, fields, editDraft, {
    refusal: useRefusal(),
    eager: ['size_class', 'note'],
  });
  const next = () =>
    isClosed(tariff.data, fields)
      ? navigation.popTo('Route')
      : form.submit(() => navigation.navigate('Review'));

  return (
    <StepFrame
      step="Vehicle"
      tariff={tariff}
      fields={fields}
      button={{ label: text.vehicleStep.next, onPress: next }}
    >
      <ClosedRoute
        tariff={tariff.data}
        fields={fields}
        onChange={() => navigation.popTo('Route')}
      />
      <Attempts active={active.data} />
      <Card>
        <EarlierVehicles
          past={past.data}
          active={active.data}
          plate={fields.plate}
          onPick={fillVehicle}
        />
        <VehicleTypeField form={form} />
        <VehicleFields form={form} tariff={tariff.data} active={active.data} />
        <TextField
          {...form.field('note')}
          multiline
          label={text.labels.optionalNote}
          placeholder={text.vehicleStep.noteExample}
          limit={NOTE_LIMIT}
        />
      </Card>
    </StepFrame>
  );
}
