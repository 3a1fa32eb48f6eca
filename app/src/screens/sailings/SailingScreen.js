import { useState } from 'react';
import { useRemoveSailing, useSailingVehicles } from '../../api/sailingDesk';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader } from '../../components/kit/Header';
import { RefreshButton } from '../../components/kit/Refresh';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { Segmented } from '../../components/kit/Segmented';
import { MoveSheet, SkippedVehicles } from './MoveSheet';
import { SailingActions } from './SailingActions';
import { SailingTicket } from './SailingCard';
import { TickFooter, TickList } from './TickList';
import { useMoveForm } from './useMoveForm';
import { useManifest } from './useManifest';
import { useText } from '../../stores/language';

/** What the ticks do: 'depart', or once the sailing has left, 'arrive' or 'add' a missed vehicle. */
function actionFor({ state }, side) {
  if (state === 'planned') return 'depart';
  return state === 'departed' && side === 'yard' ? 'add' : 'arrive';
}

function Sailing({ resource, header }) {
  const words = useText().sailingVehicles;
  const { sailing, yard, aboard } = resource.data;
  const [side, setSide] = useState('aboard');
  const move = useMoveForm(sailing);
  const manifest = useManifest(resource.data);
  const removal = useRemoveSailing(sailing);

  const atSea = aboard.filter(({ status }) => status === 'dispatched');
  const action = actionFor(sailing, side);
  const listKey = `${sailing.id}/${action}`;
  const tickable = { action, listKey, vehicles: action === 'arrive' ? atSea : yard };
  const finished = sailing.state === 'arrived' && !atSea.length;

  return (
    <Screen
      header={header}
      footer={
        !finished && <TickFooter sailing={sailing} tickable={tickable} onMove={move.propose} />
      }
    >
      <TickList
        key={`${listKey}/${move.made}`}
        resource={resource}
        tickable={tickable}
        header={
          <>
            <SkippedVehicles skipped={move.skipped} onDismiss={move.dismissSkipped} />
            <SailingTicket sailing={sailing} />
            <SailingActions sailing={sailing} manifest={manifest} removal={removal} />
            {sailing.state === 'departed' && (
              <Segmented
                tabs
                label={words.lists}
                options={{ aboard: words.aboard(atSea.length), yard: words.yard(yard.length) }}
                value={side}
                onChange={setSide}
              />
            )}
          </>
        }
      />
      {move.proposal && <MoveSheet sailing={sailing} move={move} />}
    </Screen>
  );
}

export function SailingScreen({ route }) {
  const text = useText();
  const resource = useSailingVehicles(route.params.id);
  const header = (
    <BackHeader title={text.sailings.one} action={<RefreshButton resource={resource} />} />
  );
  if (resource.data) return <Sailing resource={resource} header={header} />;
  return (
    <Screen header={header}>
      <ScrollArea resource={resource}>
        <Placeholder resource={resource} />
      </ScrollArea>
    </Screen>
  );
}
