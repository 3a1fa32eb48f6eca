import { NOTE_LIMIT } from '@seberang/domain/booking';
import {
  dateOfMove,
  datesFrom,
  doubtAboutMove,
  moveForm,
  portOfMove,
} from '@seberang/domain/sailing-desk';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import { usePort } from '../../stores/desk';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';
import { SheetInput } from '../../components/kit/SheetLayer';
import { TextField } from '../../components/kit/TextField';
import { Toggle } from '../../components/kit/Toggle';
import { holding } from './holding';
import { SailingDate } from './SailingDate';
import { useSailingFields } from './useSailingFields';

const PLATES_NAMED = 12;

function platesOf(text, vehicles) {
  const named = vehicles.slice(0, PLATES_NAMED).map(({ plate }) => plate);
  return text.sailingVehicles.plates(named, vehicles.length - named.length);
}

/**
 * Asks before `write` moves the vehicles that `move` proposes, and names those that stay. On another day
 * than listed it takes the real dates, and a move that looks like a slip needs a switch turned on.
 */
export function MoveSheet({ sailing, move, write, onMoved, onClose }) {
  const { action, going, staying } = move.proposal;
  const text = useText();
  const words = text.sailingVehicles;
  const today = useToday();
  const doubt = doubtAboutMove(action, sailing, usePort(), today);
  const [checked, setChecked] = useState(false);

  const dated = dateOfMove(action, sailing);
  const offDay = dated && sailing[dated] !== today ? dated : undefined;
  const form = useSailingFields(moveForm(offDay), () => ({
    ...sailing,
    ...(offDay === 'departs_on' ? datesFrom(sailing, today) : { arrives_on: today }),
    // A ship that was departed ahead of its listed day can still arrive today.
    ...(sailing.departs_on > today && { departs_on: today }),
    note: move.note,
  }));
  const confirm = form.sender(write, (_, answer) => onMoved(answer), {
    toBody: (tidied) => ({
      ...tidied,
      action,
      booking_ids: going.map(({ id }) => id),
      revision: sailing.revision,
    }),
  });

  const warnings = [
    doubt === 'otherPort' && words.otherPort[action](portOfMove(action, sailing)),
    offDay && words.listed[offDay](sailing[offDay]),
  ].filter(Boolean);
  const { title, left, confirm: yes } = words.actions[action];
  return (
    <ConfirmSheet
      look={doubt ? 'danger' : 'primary'}
      title={title(sailing.vessel, going.length)}
      body={words.confirmBody}
      confirm={yes}
      keep={text.sailings.keep}
      write={holding(write, Boolean(doubt) && !checked)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {warnings.length > 0 && (
        <Banner
          tone={doubt ? 'danger' : 'warning'}
          message={[...warnings, offDay && words.realDates].filter(Boolean).join(' ')}
        />
      )}
      <Rows
        rows={[
          [text.labels.route, text.route(sailing.route_id)],
          [text.sailings.departs, offDay !== 'departs_on' && text.date(sailing.departs_on)],
          [text.sailings.arrives, !offDay && text.date(sailing.arrives_on)],
          [words.lists, action === 'add' && platesOf(text, going)],
        ]}
      />
      {offDay === 'departs_on' && (
        <SailingDate form={form} name="departs_on" label={text.sailings.departs} latest={today} />
      )}
      {offDay && (
        <SailingDate
          form={form}
          name="arrives_on"
          label={text.sailings.arrives}
          {...(offDay === 'arrives_on' && { latest: today })}
        />
      )}
      {action !== 'add' && staying.length > 0 && (
        <Banner tone="warning" title={left(staying.length)} message={platesOf(text, staying)} />
      )}
      <TextField
        {...form.field('note')}
        onChangeText={move.setNote}
        as={SheetInput}
        label={text.labels.optionalNote}
        limit={NOTE_LIMIT}
      />
      {doubt && <Toggle label={words.rightShip} value={checked} onChange={setChecked} />}
    </ConfirmSheet>
  );
}
