import { usualClassIn } from '@seberang/domain/shape-answer';
import { StyleSheet, View } from 'react-native';
import { formatPrice } from '@seberang/domain/money';
import { CLASSES_BY_TYPE } from '@seberang/domain/vehicles';
import { useText } from '../../stores/language';
import { fareOf } from '@seberang/domain/tariff';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Choice, ChoiceGroup, ChoiceMark } from '../kit/Choice';
import { useNarrow, useTextColumn } from '../kit/measures';
import { Pill } from '../kit/Pill';
import { Sheet } from '../kit/Sheet';
import { CappedText, Hint, Text } from '../kit/Text';
import { VehicleDrawing } from './VehicleDrawing';

function SizeOption({ sizeClass, price, suggested, chosen, onPress }) {
  const text = useText();
  const name = text.sizeClasses[sizeClass];
  const rule = text.size.rules[sizeClass];
  const examples = text.size.examples[sizeClass];
  const fare = price ? formatPrice(price) : text.messages.noFare;
  const spoken = [name, fare, suggested && text.size.suggested, rule, examples];
  const width = useNarrow() ? 84 : 120;
  const nameColumn = useTextColumn(136);
  const state = { chosen: chosen && Boolean(price), disabled: !price };

  return (
    <Choice
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.option}
      {...state}
    >
      <View style={[layout.row, styles.top]}>
        <VehicleDrawing
          width={width}
          sizeClass={sizeClass}
          paint={price ? colours.brand : colours.fieldBorder}
        />
        <View style={[layout.row, nameColumn]}>
          <View style={layout.fill}>
            <Text variant="strong">{name}</Text>
            {price && (
              <Text variant="section" colour={colours.accent}>
                {fare}
              </Text>
            )}
          </View>
          <ChoiceMark {...state} />
        </View>
      </View>
      <View>
        <Text variant="label">{rule}</Text>
        <Hint colour={colours.label}>{examples}</Hint>
      </View>
      {!price && <Hint colour={colours.danger}>{fare}</Hint>}
      {suggested && (
        <View style={styles.badge}>
          <CappedText>
            <Pill tone="success" icon="star" label={text.size.suggested} />
          </CappedText>
        </View>
      )}
    </Choice>
  );
}

/** The classes of one vehicle type side by side, each with its fare on the chosen route. */
export function SizeSheet({ tariff, fields, onChoose, onClose }) {
  const text = useText();
  const suggested = usualClassIn(fields);
  return (
    <Sheet title={text.size.title} subtitle={text.route(fields.route_id)} onClose={onClose}>
      <ChoiceGroup label={text.labels.sizeClass} style={styles.options}>
        {CLASSES_BY_TYPE[fields.vehicle_type].map((sizeClass) => (
          <SizeOption
            key={sizeClass}
            sizeClass={sizeClass}
            price={fareOf(tariff, fields.route_id, sizeClass)}
            suggested={sizeClass === suggested}
            chosen={sizeClass === fields.size_class}
            onPress={() => onChoose(sizeClass)}
          />
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.m, paddingTop: space.xs },
  top: { flexWrap: 'wrap' },
  option: { gap: 6 },
  badge: { position: 'absolute', top: -13, right: space.m },
});
