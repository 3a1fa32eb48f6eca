import { NOTE_LIMIT, vehicleForm } from '@seberang/domain/booking';
import { useBookingList } from '../api/bookingList';
import { useActiveBookings } from '../api/bookings';
import { useTariff } from '../api/tariff';
import { Card } from '../components/kit/Card';
import { Field } from '../components/kit/Field';
import { Segmented } from '../components/kit/Segmented';
import { TextField } from '../components/kit/TextField';
import { ClassAdvice } from '../components/shipment/ClassAdvice';
import { ColourField } from '../components/shipment/ColourField';
import { EarlierVehicles } from '../components/shipment/EarlierVehicles';
import { MakeAndModel } from '../components/shipment/MakeAndModel';
import { PlateField } from '../components/shipment/PlateField';
import { SizeField } from '../components/shipment/SizeField';
import { StepFrame } from '../components/shipment/StepFrame';
import { useText } from '../stores/language';
import { useFields } from '../hooks/useForm';
import { useRefusal } from '../hooks/useRefusal';
import { bookableClass } from '../shipment/rules';
import { chooseVehicleType, editDraft, useDraftFields } from '../stores/draft';
import { vehicleIcons } from '../styles/symbols';

export function VehicleScreen({ navigation }) {
  const text = useText();
  const fields = useDraftFields();
  const tariff = useTariff();
  const active = useActiveBookings();
  const earlier = useBookingList({});
  const rules = { ...vehicleForm, size_class: bookableClass(tariff.data) };
  const form = useFields(rules, fields, editDraft, {
    refusal: useRefusal(),
    eager: ['size_class', 'note'],
  });
  const next = () => form.submit(() => navigation.navigate('Review'));

  return (
    <StepFrame
      step="Vehicle"
      tariff={tariff}
      fields={fields}
      button={{ label: text.vehicleStep.next, onPress: next }}
    >
      <Card>
        <EarlierVehicles bookings={earlier.data} plate={fields.plate} />
        <Field label={text.labels.vehicleType}>
          <Segmented
            label={text.labels.vehicleType}
            options={text.vehicleTypes}
            icons={vehicleIcons}
            value={fields.vehicle_type}
            onChange={chooseVehicleType}
          />
        </Field>
        <SizeField form={form} tariff={tariff.data} />
        <PlateField form={form} active={active.data} />
        <MakeAndModel form={form} tariff={tariff.data} />
        <ClassAdvice tariff={tariff.data} fields={fields} />
        <ColourField form={form} />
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
