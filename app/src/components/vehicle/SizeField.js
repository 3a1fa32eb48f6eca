import { ownVehicle } from '@seberang/domain/shape-answer';
import { useState } from 'react';
import { useText } from '../../stores/language';
import { choiceOf } from '../../draft/vehicleEntry';
import { PickerField } from '../kit/PickerField';
import { ScrollTarget } from '../kit/ScrollArea';
import { SizeSheet } from './SizeSheet';

function hintFor(text, fields) {
  if (!fields.size_class) return fields.model ? undefined : text.size.unsure;
  const vehicle = ownVehicle(fields);
  return vehicle?.size_class === fields.size_class ? text.size.suggestedFor(vehicle) : undefined;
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
            form.change(choiceOf(sizeClass));
            setOpen(false);
          }}
        />
      )}
    </ScrollTarget>
  );
}
