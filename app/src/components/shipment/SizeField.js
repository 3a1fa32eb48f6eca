import { useState } from 'react';
import { useText } from '../../stores/language';
import { usualCar } from '../../shipment/advice';
import { chooseClass } from '../../stores/draft';
import { PickerField } from '../kit/PickerField';
import { ScrollTarget } from '../kit/ScrollArea';
import { SizeSheet } from './SizeSheet';

function hintFor(text, fields) {
  const car = usualCar(fields);
  if (car) return car.size_class === fields.size_class ? text.size.suggestedFor(car) : undefined;
  return fields.vehicle_type === 'car' && !fields.size_class ? text.size.unsure : undefined;
}

export function SizeField({ form, tariff }) {
  const text = useText();
  const fields = form.values;
  const [open, setOpen] = useState(false);
  return (
    <ScrollTarget ref={form.anchor('size_class')}>
      <PickerField
        icon="ruler"
        label={text.labels.sizeClass}
        value={text.sizeClasses[fields.size_class]}
        placeholder={text.size.choose}
        hint={hintFor(text, fields)}
        error={form.errorOf('size_class')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SizeSheet
          tariff={tariff}
          fields={fields}
          onClose={() => setOpen(false)}
          onChoose={(sizeClass) => {
            chooseClass(sizeClass);
            setOpen(false);
          }}
        />
      )}
    </ScrollTarget>
  );
}
