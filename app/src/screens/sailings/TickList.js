import { MOVE_LIMIT } from '@seberang/domain/sailing';
import { doubtAboutMove, portOfMove } from '@seberang/domain/sailing-desk';
import { useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useOffline } from '../../stores/connection';
import { usePort } from '../../stores/desk';
import { useText } from '../../stores/language';
import { openTicks, tick, useMarks } from '../../stores/ticks';
import { layout } from '../../styles/layout';
import { space, tones } from '../../styles/theme';
import { Banner } from '../../components/kit/Banner';
import { Button, TextButton } from '../../components/kit/Button';
import { List } from '../../components/kit/List';
import { Text } from '../../components/kit/Text';
import { FixedRow, TickRow } from './TickRows';

// A tick renders its own row and the footer. The list around them does not follow the marks.
// `list` is `listFor`'s, with its `action`, its `key` and the `matches` of the search.

const idsOf = (vehicles) => vehicles.map(({ id }) => id);

/** The rows of a `list`, which is opened when this mounts. */
export function TickList({ resource, list, header }) {
  const { action, key, vehicles, usual, others, matches } = list;
  const words = useText().sailingVehicles;
  const open = useEffectEvent(() => openTicks(key, idsOf(vehicles), idsOf(usual)));
  useLayoutEffect(() => open(), []);

  const [fixed, expected] = [new Set(others), new Set(usual)];
  const renderItem = ({ item }) =>
    fixed.has(item) ? (
      <FixedRow vehicle={item} />
    ) : (
      <TickRow
        listKey={key}
        vehicle={item}
        unexpected={action === 'depart' && !expected.has(item)}
      />
    );
  const rows = [...vehicles, ...others];
  const { empty, emptyBody } = words.actions[action];
  return (
    <List
      dense
      resource={{ ...resource, data: rows.filter(matches) }}
      renderItem={renderItem}
      header={header}
      empty={
        rows.length
          ? { icon: 'magnify', title: words.noMatch, body: words.noMatchBody }
          : { icon: 'car-side', title: empty, body: emptyBody }
      }
    />
  );
}

/** The count, Tick all for the rows shown, and the button that hands the ticked ones to `onMove`. */
export function TickFooter({ sailing, list: { action, key, vehicles, matches }, compact, onMove }) {
  const words = useText().sailingVehicles;
  const offline = useOffline();
  const doubt = doubtAboutMove(action, sailing, usePort(), useToday());
  const marks = useMarks(key);
  const going = vehicles.filter(({ id }) => marks?.[id]);
  const staying = vehicles.filter(({ id }) => !marks?.[id]);
  const newcomers = marks ? staying.filter(({ id }) => !(id in marks)).length : 0;
  const tooMany = going.length > MOVE_LIMIT;
  // A ship sails and docks even when it carries nothing of ours.
  const movesSailing = action === 'depart' || (action === 'arrive' && sailing.state === 'departed');
  const tickShown = (ticked) => () => tick(key, idsOf(vehicles.filter(matches)), ticked);

  return (
    <>
      {newcomers > 0 && <Banner tone="warning" message={words.newcomers(newcomers)} />}
      {tooMany && <Banner tone="danger" message={words.tooMany(MOVE_LIMIT)} />}
      {vehicles.length > 0 && (
        <View style={layout.spread}>
          {!compact && <Text variant="label">{words.ticked(going.length, vehicles.length)}</Text>}
          <View style={[layout.spread, styles.all, compact && layout.fill]}>
            <TextButton label={words.tickAll} onPress={tickShown(true)} />
            <TextButton label={words.untickAll} onPress={tickShown(false)} />
          </View>
        </View>
      )}
      {doubt === 'otherPort' && (
        <Text variant="small" colour={tones.warning.ink}>
          {words.otherPort[action](portOfMove(action, sailing))}
        </Text>
      )}
      <Button
        look={doubt ? 'plain' : 'primary'}
        label={words.actions[action].button(going.length)}
        disabled={offline || tooMany || !(going.length || movesSailing)}
        onPress={() => onMove({ action, key, going, staying })}
      />
    </>
  );
}

const styles = StyleSheet.create({ all: { columnGap: space.gutter, flexShrink: 1 } });
