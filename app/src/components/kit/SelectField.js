import { useState } from 'react';
import { Chip } from './Chip';
import { Choices } from './Choice';
import { Icon } from './Icon';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/**
 * A field with its `[value, label]` options in a sheet. A `compact` one is only a chip. It shows its
 * `placeholder` once a refresh has taken the chosen option away.
 */
export function SelectField({ label, options, value, placeholder, onChange, compact }) {
  const [open, setOpen] = useState(false);
  const shown = options.find(([option]) => option === value)?.[1] ?? placeholder;
  function choose(option) {
    onChange(option);
    setOpen(false);
  }
  return (
    <>
      {compact ? (
        <Chip
          label={shown}
          aria-label={`${label}: ${shown}`}
          before={<Icon name="chevron-down" size={18} />}
          onPress={() => setOpen(true)}
        />
      ) : (
        <PickerField label={label} value={shown} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Choices label={label} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
