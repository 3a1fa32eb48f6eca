import { daysFromToday } from '@seberang/domain/dates';
import { originOf, ROUTE_IDS } from '@seberang/domain/routes';
import { sailingChangeForm, sailingForm } from '@seberang/domain/sailing';
import { useAddSailing, useChangeSailing, useSailingVehicles } from '../../api/sailingDesk';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader } from '../../components/kit/Header';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { SailingForm } from './SailingForm';
import { useEditForm, useForm } from '../../hooks/useForm';
import { useDated } from '../../hooks/useToday';
import { usePort } from '../../stores/desk';
import { useText } from '../../stores/language';

export function AddSailingScreen() {
  const words = useText().sailings;
  const port = usePort();
  const write = useAddSailing();
  const form = useForm(sailingForm, {
    route_id: ROUTE_IDS.find((id) => originOf(id) === port) ?? ROUTE_IDS[0],
    departs_on: useDated(() => daysFromToday(1)),
    arrives_on: useDated(() => daysFromToday(8)),
  });
  return <SailingForm title={words.add} form={form} write={write} />;
}

function ChangeSailing({ sailing }) {
  const words = useText().sailings;
  const write = useChangeSailing(sailing);
  const form = useEditForm(sailingChangeForm, { ...sailing, note: '' }, { saving: write.pending });
  const title = sailing.state === 'planned' ? words.edit : words.changeDate;
  return <SailingForm title={title} sailing={sailing} form={form} write={write} />;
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
