import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { suggestCars } from '../../shipment/carSearch';
import { fareOf } from '../../shipment/tariff';
import { fillFromSuggestion } from '../../stores/draft';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { useTextColumn } from '../kit/measures';
import { useReveal } from '../kit/ScrollArea';
import { Hint, Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { Touchable } from '../kit/Touchable';
import { CarDrawing } from './CarDrawing';

function Suggestion({ car, price, onPress }) {
  const text = useText();
  const name = text.vehicleName(car);
  const size = text.sizeClasses[car.size_class];
  const fare = price ? formatPrice(price) : text.size.noFare;
  return (
    <Touchable
      aria-label={[name, size, fare].join(', ')}
      onPress={onPress}
      style={[layout.row, styles.suggestion]}
    >
      <CarDrawing sizeClass={car.size_class} width={56} />
      <View style={layout.fill}>
        <Text variant="strong">{name}</Text>
        <View style={layout.spread}>
          <Hint>{size}</Hint>
          <Text variant="label" colour={colours.accent}>
            {fare}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** A suggestion that would change nothing. */
const isFilledIn = (car, fields) =>
  fields.size_class && car.make === fields.make && car.model === fields.model;

/** The two fields side by side, with cars suggested below as either is typed in. */
export function MakeAndModel({ form, tariff }) {
  const text = useText();
  const fields = form.values;
  const [typingIn, setTypingIn] = useState(null);
  const pair = useRef(null);
  const half = useTextColumn(110);
  const reveal = useReveal();
  const matching = typingIn && fields.vehicle_type === 'car' ? suggestCars(fields, typingIn) : [];
  const cars = matching.filter((car) => !isFilledIn(car, fields));

  function input(name, next) {
    const field = form.field(name);
    return (
      <TextField
        {...field}
        label={text.labels[name]}
        placeholder={text.vehicleStep.examples[fields.vehicle_type][name]}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        style={half}
        onNext={() => form.focus(next)}
        onChangeText={(typed) => {
          field.onChangeText(typed);
          setTypingIn(name);
        }}
      />
    );
  }

  function pick(car) {
    fillFromSuggestion(car);
    setTypingIn(null);
    Keyboard.dismiss();
  }

  return (
    <View ref={pair} collapsable={false} style={layout.tightStack}>
      <View style={layout.wrap}>
        {input('make', 'model')}
        {input('model', 'colour')}
      </View>
      {cars.length > 0 && (
        <View
          role="group"
          aria-label={text.vehicleStep.suggestions}
          onLayout={() => reveal(pair)}
          style={styles.suggestions}
        >
          {cars.map((car) => (
            <Suggestion
              key={text.vehicleName(car)}
              car={car}
              price={fareOf(tariff, fields.route_id, car.size_class)}
              onPress={() => pick(car)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  suggestion: { paddingHorizontal: space.m, paddingVertical: 6 },
});
