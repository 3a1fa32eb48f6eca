import { useState } from 'react';
import { Choices } from './Choice';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** A field with its `[value, label]` options in a sheet. */
export function SelectField({ label, options, value, onChange, style }) {
  const [open, setOpen] = useState(false);
  const [, shown] = options.find(([option]) => option === value);
  function choose(option) {
    onChange(option);
    setOpen(false);
  }
  return (
    <>
      <PickerField label={label} value={shown} style={style} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Choices label={label} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
