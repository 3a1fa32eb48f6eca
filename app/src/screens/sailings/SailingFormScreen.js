import { useSailingVehicles } from '../../api/sailingDesk';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader } from '../../components/kit/Header';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { SailingForm } from './SailingForm';
import { useNewSailing, useSailingChange } from './useSailingForm';
import { useText } from '../../stores/language';

export const AddSailingScreen = () => (
  <SailingForm title={useText().sailings.add} {...useNewSailing()} />
);

function ChangeSailing({ sailing }) {
  const words = useText().sailings;
  const title = sailing.state === 'planned' ? words.edit : words.changeDate;
  return <SailingForm title={title} sailing={sailing} {...useSailingChange(sailing)} />;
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
