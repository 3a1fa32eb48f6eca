import { originOf, ROUTE_IDS } from '@seberang/domain/routes';
import { addSailingForm, changeSailingForm, startingSailing } from '@seberang/domain/sailing-desk';
import { useState } from 'react';
import {
  useAddSailing,
  useChangeSailing,
  useDeskSailings,
  useSailingVehicles,
} from '../../api/sailingDesk';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader } from '../../components/kit/Header';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { useSeenSailing } from './SailingChanges';
import { SailingForm } from './SailingForm';
import { useSailingFields } from './useSailingFields';
import { useToday } from '../../hooks/useToday';
import { usePort } from '../../stores/desk';
import { useText } from '../../stores/language';

export function AddSailingScreen() {
  const words = useText().sailings;
  const port = usePort();
  const today = useToday();
  const write = useAddSailing();
  const listed = useDeskSailings().data;
  // The first list to come is kept, so that a refresh changes no field.
  const [sailings, setSailings] = useState(listed);
  if (listed && !sailings) setSailings(listed);
  const usualRoute = ROUTE_IDS.find((id) => originOf(id) === port) ?? ROUTE_IDS[0];
  const form = useSailingFields(addSailingForm, ({ route_id = usualRoute }) => ({
    ...startingSailing(sailings ?? [], route_id, today),
    route_id: usualRoute,
  }));
  return <SailingForm title={words.add} form={form} write={write} />;
}

function ChangeSailing({ sailing }) {
  const words = useText().sailings;
  const write = useChangeSailing(sailing);
  const form = useSailingFields(changeSailingForm, () => sailing);
  const meanwhile = useSeenSailing(sailing, { saving: write.pending || write.outcome === 'done' });
  const title = sailing.state === 'planned' ? words.edit : words.changeDate;
  return <SailingForm {...{ title, sailing, form, write, meanwhile }} />;
}

export function EditSailingScreen({ route }) {
  const text = useText();
  const resource = useSailingVehicles(route.params.id);
  if (resource.data) return <ChangeSailing sailing={resource.data.sailing} />;
  return (
    <Screen header={<BackHeader title={text.sailings.edit} />}>
      <ScrollArea>
        <Placeholder resource={resource} />
      </ScrollArea>
    </Screen>
  );
}
