import { useState } from 'react';
import { useShipMove } from './useSailingChange';
import { useText } from '../../stores/language';
import { Button } from '../../components/kit/Button';
import { Choices } from '../../components/kit/Choice';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Field } from '../../components/kit/Field';
import { SelectField } from '../../components/kit/SelectField';

const optionsOf = (text, sailings) =>
  sailings.map((sailing) => [sailing.id, text.update.sailingName(sailing)]);

/** The sailing that a single dispatch may name. Nothing when there is none to name or to take back. */
export function ShipField({ sailings, form }) {
  const text = useText();
  const { value, onChangeText } = form.field('sailing_id');
  if (!sailings.length && !value) return null;
  return (
    <SelectField
      placeholder={text.messages.sailing}
      label={text.update.sailing}
      options={[['', text.update.noSailing], ...optionsOf(text, sailings)]}
      value={value}
      onChange={onChangeText}
    />
  );
}

function MoveShipSheet({ booking, sailings, onClose }) {
  const text = useText();
  const words = text.update;
  const { form, write, move } = useShipMove(booking, sailings, onClose);
  const { value, error, onChangeText } = form.field('sailing_id');
  return (
    <ConfirmSheet
      look="primary"
      title={words.moveShip}
      body={words.moveShipBody(booking.plate)}
      confirm={words.confirmMove}
      keep={words.keep}
      write={write}
      onConfirm={move}
      onClose={onClose}
    >
      <Field label={words.sailing} error={error}>
        <Choices
          label={words.sailing}
          options={optionsOf(text, sailings)}
          value={value}
          onChange={onChangeText}
        />
      </Field>
    </ConfirmSheet>
  );
}

/** For a dispatched vehicle that missed its ship. */
export function MoveShip({ booking, sailings }) {
  const text = useText();
  const [open, setOpen] = useState(false);
  const others = sailings.filter(({ id }) => id !== booking.sailing?.id);
  return (
    <>
      {others.length > 0 && (
        <Button
          look="secondary"
          icon="ferry"
          label={text.update.moveShip}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <MoveShipSheet booking={booking} sailings={others} onClose={() => setOpen(false)} />}
    </>
  );
}
