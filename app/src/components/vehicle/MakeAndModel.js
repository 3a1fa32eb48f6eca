import { tidy } from '@seberang/domain/text';
import { splitName, suggestVehicles } from '@seberang/domain/vehicle-search';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { fareOf } from '@seberang/domain/tariff';
import { pickOf, shapeOf } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { useTextColumn } from '../kit/measures';
import { useReveal } from '../kit/ScrollArea';
import { TextField } from '../kit/TextField';
import { helpFor } from './nameHelp';
import { ShapeQuestion } from './ShapeQuestion';
import { Suggestions } from './Suggestions';

const OTHER = { make: 'model', model: 'make' };

const holds = (fields, values) => Object.keys(values).every((key) => fields[key] === values[key]);

/**
 * The two fields side by side, over the vehicle that they name, suggestions or the shape question.
 * Both names typed into one field reach the form apart at once, and are shown so once it is left.
 */
export function MakeAndModel({ form, tariff }) {
  const text = useText();
  const fields = form.values;
  // The last keystroke: its field's `name`, which of the two it `writes`, the text as `typed`, and
  // the form's values after it.
  const [keystroke, setKeystroke] = useState();
  const pair = useRef(null);
  const half = useTextColumn(110);
  const reveal = useReveal();
  // The first search reads the list, which is better done before the first keystroke.
  const { vehicle_type, plate, colour, note } = fields;
  useEffect(
    () => void suggestVehicles({ vehicle_type, make: '', model: 'a' }, 'model'),
    [vehicle_type],
  );

  // Suggestions outlast the focus, since a tap on one of them takes it.
  const typing = keystroke && holds(fields, keystroke.names) ? keystroke : undefined;
  const movedOn = typing && !holds(fields, typing.rest);
  const stored = { make: fields.make, model: fields.model };
  const shown = typing?.typed ?? stored;
  const { recognised, vehicles, question } = helpFor(fields, typing?.writes, movedOn);

  function type(name, typed) {
    const both = { ...(typing?.name === name ? shown : stored), [name]: typed };
    const split = !tidy(both[OTHER[name]]) && splitName(typed);
    const names = split || both;
    const writes = split ? 'model' : name;
    form.change(names);
    setKeystroke({ name, writes, typed: both, names, rest: { plate, colour, note } });
  }

  function finish(edit) {
    form.change(edit);
    setKeystroke(undefined);
    Keyboard.dismiss();
  }

  const shared = {
    priceOf: (sizeClass) => fareOf(tariff, fields.route_id, sizeClass),
    onPick: (vehicle) => finish(pickOf(fields, vehicle)),
    // What was there when the screen opened does not scroll it.
    onLayout:
      (typing && !movedOn) || (question && !question.unknown) ? () => reveal(pair) : undefined,
  };

  function input(name, next) {
    const field = form.field(name);
    return (
      <TextField
        {...field}
        value={shown[name]}
        label={text.labels[name]}
        placeholder={text.vehicleStep.examples[fields.vehicle_type][name]}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        style={half}
        onNext={() => form.focus(next)}
        onChangeText={(typed) => type(name, typed)}
        onBlur={() => {
          field.onBlur();
          setKeystroke((last) => last && { ...last, typed: undefined });
        }}
      />
    );
  }

  return (
    <View ref={pair} collapsable={false} style={layout.tightStack}>
      <View style={layout.wrap}>
        {input('make', 'model')}
        {input('model', 'colour')}
      </View>
      {(recognised || vehicles.length > 0) && (
        <Suggestions
          {...shared}
          recognised={recognised}
          vehicles={vehicles}
          onNone={recognised || tidy(fields.model) ? () => finish(shapeOf(fields)) : undefined}
        />
      )}
      {question && (
        <ShapeQuestion
          {...shared}
          {...question}
          fields={fields}
          onAnswer={(shape) => finish(shapeOf(fields, shape))}
        />
      )}
    </View>
  );
}
