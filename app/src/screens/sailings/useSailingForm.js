// Each hook gives SailingForm its `form` and `write`.
import { daysFromToday } from '@seberang/domain/dates';
import { originOf, ROUTE_IDS } from '@seberang/domain/routes';
import { SAILING_FIELDS, sailingForm, sailingChangeForm } from '@seberang/domain/sailing';
import { useState } from 'react';
import { useAddSailing, useChangeSailing } from '../../api/sailingDesk';
import { usePort } from '../../stores/desk';
import { newId } from '../../stores/newId';
import { useForm } from '../../hooks/useForm';
import { useDated } from '../../hooks/useToday';

export function useNewSailing() {
  const port = usePort();
  const [request_id] = useState(newId);
  const write = useAddSailing();
  const form = useForm(sailingForm, {
    route_id: ROUTE_IDS.find((id) => originOf(id) === port) ?? ROUTE_IDS[0],
    departs_on: useDated(() => daysFromToday(1)),
    arrives_on: useDated(() => daysFromToday(8)),
  });
  const send = (values, callbacks) => write.send({ ...values, request_id }, callbacks);
  return { form, write: { ...write, send } };
}

/** What was left alone is not sent, so that it cannot undo a colleague's change. */
export function useSailingChange(sailing) {
  const write = useChangeSailing(sailing);
  const form = useForm(sailingChangeForm, sailing);
  function send(values, callbacks) {
    const edited = SAILING_FIELDS.filter((field) => values[field] !== sailing[field]);
    const body = Object.fromEntries(edited.map((field) => [field, values[field]]));
    write.send({ ...body, note: values.note }, callbacks);
  }
  return { form, write: { ...write, send } };
}
