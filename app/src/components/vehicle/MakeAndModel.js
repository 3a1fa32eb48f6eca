import { tidy } from '@seberang/domain/text';
import {
  recogniseOtherType,
  recogniseVehicle,
  suggestVehicles,
} from '@seberang/domain/vehicle-search';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { fareOf } from '@seberang/domain/tariff';
import { answerOf } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { useTextColumn } from '../kit/measures';
import { useReveal } from '../kit/ScrollArea';
import { TextField } from '../kit/TextField';
import { ShapeQuestion } from './ShapeQuestion';
import { Suggestions } from './Suggestions';

/** What to offer under the fields: `vehicles` to pick from, or else whether the one typed is `unlisted`. */
function helpFor(fields, typingIn) {
  const named = recogniseVehicle(fields);
  const changesNothing = ({ make, model }) =>
    fields.size_class && make === fields.make && model === fields.model;
  const undecided = named && !fields.size_class ? named.options : [];
  const vehicles = typingIn ? suggestVehicles(fields, typingIn) : undecided;
  return {
    vehicles: vehicles.filter((vehicle) => !changesNothing(vehicle)),
    unlisted: !named && Boolean(tidy(fields.model)) && !recogniseOtherType(fields),
  };
}

/** The two fields side by side. Under them come suggestions, or a question for an unlisted vehicle. */
export function MakeAndModel({ form, tariff }) {
  const text = useText();
  const fields = form.values;
  // The field being typed in; null once its suggestions are done with, and undefined before that.
  const [typingIn, setTypingIn] = useState();
  const pair = useRef(null);
  const half = useTextColumn(110);
  const reveal = useReveal();
  // The first search reads the list, which is better done before the first keystroke.
  const { vehicle_type } = fields;
  useEffect(
    () => void suggestVehicles({ vehicle_type, make: '', model: 'a' }, 'model'),
    [vehicle_type],
  );

  const { vehicles, unlisted } = helpFor(fields, typingIn);
  const asking = unlisted && !vehicles.length && (typingIn !== undefined || !fields.size_class);
  const shared = {
    priceOf: (sizeClass) => fareOf(tariff, fields.route_id, sizeClass),
    onLayout: () => reveal(pair),
  };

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

  function finish(edit) {
    form.change(edit);
    setTypingIn(null);
    Keyboard.dismiss();
  }

  return (
    <View ref={pair} collapsable={false} style={layout.tightStack}>
      <View style={layout.wrap}>
        {input('make', 'model')}
        {input('model', 'colour')}
      </View>
      {vehicles.length > 0 && (
        <Suggestions
          {...shared}
          vehicles={vehicles}
          onPick={({ make, model }) => finish({ make, model })}
          onNone={unlisted ? () => finish({}) : undefined}
        />
      )}
      {asking && (
        <ShapeQuestion
          {...shared}
          fields={fields}
          onAnswer={(sizeClass) => finish(answerOf(sizeClass))}
        />
      )}
    </View>
  );
}
