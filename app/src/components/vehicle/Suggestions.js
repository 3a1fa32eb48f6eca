import { formatPrice } from '@seberang/domain/money';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { TextButton } from '../kit/Button';
import { Hint, Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { VehicleDrawing } from './VehicleDrawing';

/** A drawing and a name, over the class that they give and its fare. */
export function ClassOption({ name, sizeClass, body, price, style, ...props }) {
  const text = useText();
  const size = text.sizeClasses[sizeClass];
  const fare = price ? formatPrice(price) : text.size.noFare;
  return (
    <Touchable
      aria-label={[name, size, fare].join(', ')}
      style={[layout.row, styles.option, style]}
      {...props}
    >
      <VehicleDrawing sizeClass={sizeClass} body={body} width={60} />
      <View style={layout.fill}>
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

/** Listed vehicles that the typing may mean. `onNone`, where given, is the way past them. */
export function Suggestions({ vehicles, priceOf, onPick, onNone, onLayout }) {
  const text = useText();
  return (
    <View
      role="group"
      aria-label={text.vehicleStep.suggestions}
      onLayout={onLayout}
      style={optionPanel}
    >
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
      {onNone && (
        <TextButton
          icon="help-circle-outline"
          label={text.vehicleStep.notListed}
          onPress={onNone}
          style={styles.option}
        />
      )}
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
  fare: { marginLeft: 'auto' },
  option: { paddingHorizontal: space.m, paddingVertical: 6 },
});

export const optionPanel = styles.panel;
