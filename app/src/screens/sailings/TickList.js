import { bookingMatcher } from '@seberang/domain/booking-search';
import { MOVE_LIMIT } from '@seberang/domain/sailing';
import { useDeferredValue, useEffectEvent, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useOffline } from '../../stores/connection';
import { useText } from '../../stores/language';
import { openTicks, tick, useMarks } from '../../stores/ticks';
import { layout } from '../../styles/layout';
import { Banner } from '../../components/kit/Banner';
import { Button, TextButton } from '../../components/kit/Button';
import { SearchField } from '../../components/kit/SearchField';
import { Text } from '../../components/kit/Text';
import { TickRows } from './TickRows';

// A tick renders its own row and the footer. The list around them does not follow the marks.

const idsOf = (vehicles) => vehicles.map(({ id }) => id);

/** `tickable` is `{ action, listKey, vehicles }`. The list is opened when it mounts. */
export function TickList({ resource, tickable: { action, listKey, vehicles }, header }) {
  const words = useText().sailingVehicles;
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const shown = vehicles.filter(bookingMatcher(search));

  // Once a ship has left, what is in the yard is mostly waiting for the next one.
  const open = useEffectEvent(() => openTicks(listKey, idsOf(vehicles), action !== 'add'));
  useLayoutEffect(() => open(), []);

  const { empty, emptyBody } = words.actions[action];
  return (
    <TickRows
      listKey={listKey}
      resource={{ ...resource, data: shown }}
      empty={
        vehicles.length
          ? { icon: 'magnify', title: words.noMatch, body: words.noMatchBody }
          : { icon: 'car-side', title: empty, body: emptyBody }
      }
      header={
        <>
          {header}
          {vehicles.length > 0 && (
            <SearchField
              label={words.find}
              placeholder={words.find}
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </>
      }
    />
  );
}

/** The count, and the button that hands the ticked vehicles to `onMove`. */
export function TickFooter({ sailing, tickable: { action, listKey, vehicles }, onMove }) {
  const words = useText().sailingVehicles;
  const offline = useOffline();
  const marks = useMarks(listKey);
  const going = vehicles.filter(({ id }) => marks?.[id]);
  const staying = vehicles.filter(({ id }) => !marks?.[id]);
  const newcomers = marks ? staying.filter(({ id }) => !(id in marks)).length : 0;
  const tooMany = going.length > MOVE_LIMIT;
  // A ship sails and docks even when it carries nothing of ours.
  const movesSailing = action === 'depart' || (action === 'arrive' && sailing.state === 'departed');

  return (
    <>
      {newcomers > 0 && <Banner tone="warning" message={words.newcomers(newcomers)} />}
      {tooMany && <Banner tone="danger" message={words.tooMany(MOVE_LIMIT)} />}
      {vehicles.length > 0 && (
        <View style={layout.spread}>
          <Text variant="label">{words.ticked(going.length, vehicles.length)}</Text>
          <TextButton
            label={staying.length ? words.tickAll : words.untickAll}
            onPress={() => tick(listKey, idsOf(vehicles), staying.length > 0)}
          />
        </View>
      )}
      <Button
        label={words.actions[action].button(going.length)}
        disabled={offline || tooMany || !(going.length || movesSailing)}
        onPress={() => onMove({ action, listKey, going, staying })}
      />
    </>
  );
}
