import { daysFromToday } from '@seberang/domain/dates';
import { originOf, ROUTE_IDS } from '@seberang/domain/routes';
import { SCHEDULE_FIELDS, sailingForm, scheduleForm } from '@seberang/domain/sailing';
import { useState } from 'react';
import { useAddSailing, useChangeSailing, useSailingVehicles } from '../api/sailingDesk';
import { Placeholder } from '../components/kit/EmptyState';
import { BackHeader } from '../components/kit/Header';
import { Screen } from '../components/kit/Screen';
import { ScrollArea } from '../components/kit/ScrollArea';
import { SailingForm } from '../components/sailing/SailingForm';
import { useForm } from '../hooks/useForm';
import { usePort } from '../stores/desk';
import { useText } from '../stores/language';
import { newId } from '../stores/newId';

export function AddSailingScreen() {
  const text = useText();
  const port = usePort();
  const [request_id] = useState(newId);
  const write = useAddSailing();
  const form = useForm(sailingForm, {
    route_id: ROUTE_IDS.find((id) => originOf(id) === port) ?? ROUTE_IDS[0],
    departs_on: daysFromToday(1),
    arrives_on: daysFromToday(8),
  });
  const send = (values, callbacks) => write.send({ ...values, request_id }, callbacks);
  return <SailingForm title={text.timetable.add} form={form} write={{ ...write, send }} />;
}

function ChangeSailing({ sailing }) {
  const words = useText().timetable;
  const write = useChangeSailing(sailing);
  const form = useForm(scheduleForm, sailing);
  // What was left alone is not sent, so that it cannot undo a colleague's change.
  function send(values, callbacks) {
    const edited = SCHEDULE_FIELDS.filter((field) => values[field] !== sailing[field]);
    const body = Object.fromEntries(edited.map((field) => [field, values[field]]));
    write.send({ ...body, note: values.note }, callbacks);
  }
  const title = sailing.state === 'planned' ? words.edit : words.changeDate;
  return <SailingForm title={title} sailing={sailing} form={form} write={{ ...write, send }} />;
}

export function EditSailingScreen({ route }) {
  const text = useText();
  const resource = useSailingVehicles(route.params.id);
  if (resource.data) return <ChangeSailing sailing={resource.data.sailing} />;
  return (
    <Screen header={<BackHeader title={text.timetable.edit} />}>
      <ScrollArea>
        <Placeholder resource={resource} />
      </ScrollArea>
    </Screen>
  );
}
