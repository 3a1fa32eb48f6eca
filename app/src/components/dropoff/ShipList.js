import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Choice, ChoiceGroup, ChoiceMark } from '../kit/Choice';
import { Icon } from '../kit/Icon';
import { Pill } from '../kit/Pill';
import { Hint, Text } from '../kit/Text';

function Ship({ ship: { sailing, lastDay, date }, chosen, own, late, onPick }) {
  const text = useText();
  const words = text.shipChoice;
  const headline = late ? text.arrival.headlines.late_leaving : words.arrives(sailing);
  const deadline = lastDay ? words.dropOffBy(lastDay) : words.noDayLeft;
  const vessel = late ? sailing.vessel : words.ship(sailing);
  const disabled = !date && !chosen;
  return (
    <Choice
      testID="ship"
      label={[headline, deadline, vessel, own && words.own].filter(Boolean).join(', ')}
      chosen={chosen}
      disabled={disabled}
      onPress={() => date && onPick(date)}
      style={styles.ship}
    >
      <View style={styles.top}>
        <Text variant="strong" style={layout.fill}>
          {headline}
        </Text>
        <ChoiceMark chosen={chosen} disabled={disabled} />
      </View>
      <Text variant="label" colour={colours.accent}>
        {deadline}
      </Text>
      <View style={layout.tightRow}>
        <Icon name="ferry" size={16} colour={colours.label} />
        <Hint colour={colours.label} style={layout.fill}>
          {vessel}
        </Hint>
      </View>
      {own && (
        <View style={styles.own}>
          <Pill tone="info" label={words.own} />
        </View>
      )}
    </Choice>
  );
}

/** The ships of a `useShipChoice`, or nothing if it has none. `onPick` is given a drop-off date. */
export function ShipList({ choice: { ships, chosen, own, full }, onPick }) {
  const words = useText().shipChoice;
  const today = useToday();
  if (ships.length + full.length === 0) return null;
  return (
    <View style={layout.tightStack}>
      {ships.length > 0 && (
        <>
          <Text variant="label" colour={colours.label}>
            {words.title}
          </Text>
          <ChoiceGroup label={words.title}>
            {ships.map((ship) => (
              <Ship
                key={ship.sailing.id}
                ship={ship}
                chosen={ship.sailing.id === chosen?.id}
                own={ship.sailing.id === own?.id}
                late={ship.sailing.departs_on < today}
                onPick={onPick}
              />
            ))}
          </ChoiceGroup>
        </>
      )}
      {full.length > 0 && <Hint>{full.map(words.full).join('\n')}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  ship: { gap: 2, paddingVertical: 10 },
  top: { flexDirection: 'row', gap: space.s },
  own: { alignItems: 'flex-start', marginTop: space.xs },
});
