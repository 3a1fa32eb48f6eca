import { formatPrice } from '@seberang/domain/money';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { TextButton } from '../kit/Button';
import { useNarrow, useTextColumn } from '../kit/measures';
import { Hint, Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { VehicleDrawing } from './VehicleDrawing';

/** A drawing and a name, over the class that they give and its fare. `large` is as on the size sheet. */
export function ClassOption({ name, sizeClass, body, price, large, style, ...props }) {
  const text = useText();
  const size = text.sizeClasses[sizeClass];
  const fare = price ? formatPrice(price) : text.size.noFare;
  const [rowWidth, sheetWidth] = useNarrow() ? [48, 84] : [60, 120];
  const nameColumn = useTextColumn(110);
  return (
    <Touchable
      aria-label={[name, size, fare].join(', ')}
      style={[layout.row, styles.option, large ? styles.large : styles.ruled, style]}
      {...props}
    >
      <VehicleDrawing sizeClass={sizeClass} body={body} width={large ? sheetWidth : rowWidth} />
      <View style={large ? nameColumn : layout.fill}>
        <Text variant="strong">{name}</Text>
        <View style={layout.spread}>
          <Hint colour={colours.label}>{size}</Hint>
          <Text variant="label" colour={colours.accent} style={styles.fare}>
            {fare}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/**
 * The vehicle that was `recognised`, if any, and then other `vehicles` that the typing may mean.
 * `onNone`, where given, is the way past them all.
 */
export function Suggestions({ recognised, vehicles, priceOf, onPick, onNone, onLayout }) {
  const text = useText();
  const words = text.vehicleStep;
  const none = onNone && (
    <TextButton
      icon={recognised ? 'close-circle-outline' : 'help-circle-outline'}
      label={recognised ? words.notThis : words.notListed}
      onPress={onNone}
      style={styles.option}
    />
  );
  return (
    <View
      role="group"
      aria-label={recognised ? words.recognised : words.suggestions}
      onLayout={onLayout}
      style={optionPanel}
    >
      {recognised && (
        <View aria-live="polite" style={styles.chosen}>
          <ClassOption
            large
            name={text.vehicleName(recognised)}
            sizeClass={recognised.size_class}
            body={recognised.body ?? recognised.options[0].body}
            price={priceOf(recognised.size_class)}
            onPress={() => onPick(recognised)}
          />
          {none}
        </View>
      )}
      {vehicles.length > 0 && (
        <Hint colour={colours.label} style={styles.lead}>
          {recognised ? words.others : words.which}
        </Hint>
      )}
      {vehicles.map((vehicle, place) => (
        // Keyed by place, so that the next keystroke changes the rows' words and builds no new ones.
        <ClassOption
          key={place}
          name={text.vehicleName(vehicle)}
          sizeClass={vehicle.size_class}
          body={vehicle.body}
          price={priceOf(vehicle.size_class)}
          onPress={() => onPick(vehicle)}
        />
      ))}
      {!recognised && none}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.page,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: colours.tint },
  large: { flexWrap: 'wrap', paddingTop: space.m },
  // A price that wraps would otherwise stand as near to the next name as to its own.
  ruled: { borderTopWidth: 1, borderColor: colours.border },
  lead: { paddingHorizontal: space.m, paddingVertical: space.s },
  fare: { marginLeft: 'auto' },
  option: { paddingHorizontal: space.m, paddingVertical: 6 },
});

export const optionPanel = styles.panel;
