import { StyleSheet, View } from 'react-native';
import { DESK_LISTS } from '@seberang/domain/desk-lists';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { useTextColumn } from '../../components/kit/measures';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';

/** The port's four lists with their counts. Pressing the chosen one goes back to every booking. */
export function PortLists({ counts, value, onDown, onChange }) {
  const text = useText();
  const column = useTextColumn(64);
  return (
    <View style={styles.lists}>
      {DESK_LISTS.map((list) => {
        const name = text.queue.lists[list];
        const chosen = list === value;
        const next = chosen ? undefined : list;
        const count = counts?.[list] ?? '–';
        return (
          <Touchable
            key={list}
            aria-label={`${name}: ${count}`}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onDown={() => onDown(next)}
            onPress={() => onChange(next)}
            style={[column, styles.list, chosen && styles.chosen]}
          >
            <Text
              variant="caption"
              colour={chosen ? colours.accent : colours.label}
              style={layout.centreText}
            >
              {name}
            </Text>
            <Text variant="lead" colour={chosen ? colours.accent : colours.heading}>
              {count}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lists: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  list: {
    flexDirection: 'column-reverse', // The count is drawn above its name, but read after it.
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.brand, backgroundColor: colours.tint },
});
