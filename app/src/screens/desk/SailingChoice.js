import { oneOf } from '@seberang/domain/rule';
import { useState } from 'react';
import { useChangeBooking } from '../../api/bookingWrites';
import { useSailings } from '../../api/sailings';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { Button } from '../../components/kit/Button';
import { Choices } from '../../components/kit/Choice';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Field } from '../../components/kit/Field';
import { SelectField } from '../../components/kit/SelectField';

const optionsOf = (text, sailings) =>
  sailings.map((sailing) => [sailing.id, text.staffUpdate.sailingName(sailing)]);

/** The sailings of a booking's route. Until they have loaded, that is only its expected one. */
export function useRouteSailings({ route_id, expected_sailing }) {
  const loaded = useSailings().data?.filter((sailing) => sailing.route_id === route_id) ?? [];
  const lacksExpected = expected_sailing && !loaded.some(({ id }) => id === expected_sailing.id);
  return lacksExpected ? [...loaded, expected_sailing] : loaded;
}

/** The sailing that a single dispatch may name. Nothing when there is none to name or to take back. */
export function SailingField({ booking, form }) {
  const text = useText();
  const sailings = useRouteSailings(booking);
  const { value, onChangeText } = form.field('sailing_id');
  if (!sailings.length && !value) return null;
  return (
    <SelectField
      placeholder={text.messages.sailing}
      label={text.staffUpdate.sailing}
      options={[['', text.staffUpdate.noSailing], ...optionsOf(text, sailings)]}
      value={value}
      onChange={onChangeText}
    />
  );
}

function ChangeSailingSheet({ booking, sailings, onClose }) {
  const text = useText();
  const words = text.staffUpdate;
  const write = useChangeBooking(booking);
  const ids = sailings.map(({ id }) => id);
  const form = useForm({ sailing_id: oneOf(ids, 'sailing') });
  const save = form.sender(write, ({ sailing_id }) => {
    const { vessel } = sailings.find(({ id }) => id === sailing_id);
    showToast(words.sailingChanged(booking.plate, vessel));
    onClose();
  });
  const { value, error, onChangeText } = form.field('sailing_id');
  return (
    <ConfirmSheet
      look="primary"
      title={words.changeSailing}
      body={words.changeSailingBody(booking.plate)}
      confirm={words.confirmMove}
      keep={words.keep}
      write={write}
      onConfirm={save}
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

/** For a dispatched vehicle that missed its sailing. */
export function ChangeSailing({ booking }) {
  const text = useText();
  const [open, setOpen] = useState(false);
  const others = useRouteSailings(booking).filter(({ id }) => id !== booking.sailing?.id);
  return (
    <>
      {others.length > 0 && (
        <Button
          look="secondary"
          icon="ferry"
          label={text.staffUpdate.changeSailing}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <ChangeSailingSheet booking={booking} sailings={others} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
