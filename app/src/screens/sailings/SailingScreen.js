import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMoveVehicles, useRemoveSailing, useSailingVehicles } from '../../api/sailingDesk';
import { Placeholder } from '../../components/kit/EmptyState';
import { BackHeader } from '../../components/kit/Header';
import { RefreshButton } from '../../components/kit/Refresh';
import { Screen } from '../../components/kit/Screen';
import { ScrollArea } from '../../components/kit/ScrollArea';
import { SearchField } from '../../components/kit/SearchField';
import { Segmented } from '../../components/kit/Segmented';
import { RefusedScans, SkippedVehicles } from './LeftOut';
import { SailingChanges, useSeenSailing } from './SailingChanges';
import { MoveSheet } from './MoveSheet';
import { RemoveSheet } from './RemoveSheet';
import { SailingSummary } from './SailingSummary';
import { TickFooter, TickList } from './TickList';
import { useManifest } from './useManifest';
import { useMove } from './useMove';
import { useScanTicks } from './useScanTicks';
import { useShipList } from './useShipList';
import { useText } from '../../stores/language';

/** Below this height, the ticket would leave the list no room. */
const SHORT_SCREEN = 700;

const Header = ({ title, resource }) => (
  <BackHeader title={title} action={<RefreshButton resource={resource} />} />
);

function Sailing({ resource }) {
  const text = useText();
  const words = text.sailingVehicles;
  const compact = useWindowDimensions().height < SHORT_SCREEN;
  const { sailing, yard, aboard } = resource.data;
  const atSea = aboard.filter(({ status }) => status === 'dispatched').length;

  const move = useMove(sailing);
  const [removing, setRemoving] = useState(false);
  const write = useMoveVehicles(sailing);
  const removal = useRemoveSailing(sailing);
  const saving = write.pending || removal.pending;
  // New dates just appear, unless the clerk is being asked about the old ones.
  const fields = move.proposal || removing ? undefined : ['state'];
  const meanwhile = useSeenSailing(sailing, { saving, fields });
  const { seen, unseen } = meanwhile;

  function stopAsking() {
    move.withdraw();
    setRemoving(false);
  }
  const asking = (ask, about) => (proposal) => {
    meanwhile.see(sailing);
    about.reset();
    ask(proposal);
  };
  function onMoved(answer) {
    meanwhile.see(answer.sailing);
    move.finish(answer);
  }

  const { list, choose, search } = useShipList(resource.data, seen);
  const manifest = useManifest(resource.data, list.key);
  const scans = useScanTicks({ resource, list, saving, onScan: saving ? move.stay : stopAsking });
  const movable = !unseen && (seen.state !== 'arrived' || atSea > 0);

  const footer = (
    <>
      <RefusedScans scans={scans} />
      <SailingChanges meanwhile={meanwhile} onSeen={stopAsking} />
      {movable && (
        <TickFooter
          sailing={seen}
          list={list}
          compact={compact}
          onMove={asking(move.propose, write)}
        />
      )}
    </>
  );
  const header = (
    <>
      <SkippedVehicles skipped={move.skipped} onDismiss={move.dismissSkipped} />
      <SailingSummary
        sailing={{ ...sailing, aboard: sailing.state === 'arrived' ? atSea : undefined }}
        manifest={manifest}
        compact={compact}
        onRemove={asking(() => setRemoving(true), removal)}
      />
      {seen.state === 'departed' && (
        <Segmented
          tabs
          label={words.lists}
          options={{ arrive: words.aboard(atSea), add: words.yard(yard.length) }}
          value={list.action}
          onChange={choose}
        />
      )}
      {list.vehicles.length + list.others.length > 0 && (
        <SearchField label={words.find} placeholder={words.find} {...search} />
      )}
    </>
  );

  return (
    <Screen
      header={<Header title={compact ? sailing.vessel : text.sailings.one} resource={resource} />}
      footer={(movable || unseen || scans.refused.length > 0) && footer}
    >
      <TickList key={`${list.key}/${move.made}`} resource={resource} list={list} header={header} />
      {move.proposal && !unseen && (
        <MoveSheet
          sailing={{ ...seen, revision: sailing.revision }}
          move={move}
          write={write}
          onMoved={onMoved}
          onClose={stopAsking}
        />
      )}
      {removing && !unseen && (
        <RemoveSheet sailing={sailing} write={removal} onClose={stopAsking} />
      )}
    </Screen>
  );
}

export function SailingScreen({ route }) {
  const text = useText();
  const resource = useSailingVehicles(route.params.id);
  if (resource.data) return <Sailing resource={resource} />;
  return (
    <Screen header={<Header title={text.sailings.one} resource={resource} />}>
      <ScrollArea resource={resource}>
        <Placeholder resource={resource} />
      </ScrollArea>
    </Screen>
  );
}
