import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listOf } from '../vehicle-list/index.js';
import { recogniseVehicle, suggestVehicles } from '../vehicle-search.js';
import { classFitsType, VEHICLE_TYPES } from '../vehicles.js';

/** A name with one letter dropped, doubled or swapped, in each word of four letters or more. */
function slipsOf(name) {
  const places = [...name.matchAll(/[a-z]{4,}/gi)].flatMap(({ 0: word, index }) =>
    [...word].map((_, at) => ({ at: index + at, last: at === word.length - 1 })),
  );
  return places.flatMap(({ at, last }) => {
    const [before, letter, after] = [name.slice(0, at), name[at], name.slice(at + 1)];
    const swapped = last ? [] : [before + after[0] + letter + after.slice(1)];
    return [before + after, before + letter + letter + after, ...swapped];
  });
}

for (const vehicle_type of VEHICLE_TYPES) {
  const { makes, models } = listOf(vehicle_type);

  /** Picking a suggestion fills in its names, which must then give its class and no other. */
  function assertPickable({ make, model, size_class }) {
    assert.ok(classFitsType(size_class, vehicle_type) && model.length <= 40, `${make} ${model}`);
    const picked = recogniseVehicle({ vehicle_type, make, model });
    assert.deepEqual([picked?.make, picked?.size_class], [make, size_class], `${make} ${model}`);
  }

  test(`every listed ${vehicle_type} is found by its own name, in each of its versions`, () => {
    for (const { make, name, versions } of models) {
      const fields = { vehicle_type, make: make.name, model: name };
      const { model, options } = recogniseVehicle(fields) ?? {};
      assert.deepEqual([model, options?.length], [name, versions.length], make.name);
      assert.deepEqual(suggestVehicles(fields, 'model')[0], options[0]);
      options.forEach(assertPickable);
    }
  });

  test(`no one-letter slip in a ${vehicle_type}’s name fills in a wrong class`, () => {
    const classOf = (make, model) => recogniseVehicle({ vehicle_type, make, model })?.size_class;
    const wrong = [];
    let tried = 0;
    for (const { make, names, versions } of models) {
      const labels = new Set(['', ...versions.map(({ label }) => label)]);
      for (const name of names.flatMap((one) =>
        [...labels].map((label) => `${one.replaceAll('#', '2')} ${label}`),
      )) {
        const right = classOf(make.name, name);
        const typings = [
          ...slipsOf(name).map((slip) => [make.name, slip]),
          ...(classOf('', name) === right ? slipsOf(name).map((slip) => ['', slip]) : []),
          ...(name === `${names[0]} ` ? slipsOf(make.name).map((slip) => [slip, name]) : []),
        ];
        tried += typings.length;
        wrong.push(...typings.filter((typed) => ![undefined, right].includes(classOf(...typed))));
      }
    }
    assert.equal(wrong.join('; '), '');
    assert.ok(tried > 10 * models.length);
  });

  test(`a ${vehicle_type}’s bare name asks which body when only one of them is a Big Car`, () => {
    for (const { name, versions } of models) {
      const big = versions.filter(({ version }) => version.size_class === 'big_car');
      const mixed = big.length > 0 && big.length < versions.length;
      assert.ok(!mixed || !versions[0].usual, name);
    }
  });

  test(`no two ${vehicle_type}s of one make share a name`, () => {
    for (const make of makes) {
      const keys = make.models.flatMap((model) => model.keys);
      assert.deepEqual(keys, [...new Set(keys)], make.name);
    }
  });

  test(`typing a ${vehicle_type}’s make, letter by letter, sets no class`, () => {
    for (const { name } of makes) {
      for (let length = 1; length <= name.length; length += 1) {
        const make = name.slice(0, length);
        assert.equal(recogniseVehicle({ vehicle_type, make, model: '' }), undefined, make);
      }
    }
  });

  test(`a recognised make is never offered another make’s ${vehicle_type}`, () => {
    const names = models.flatMap(({ keys }) => keys.map((key) => key.replaceAll('#', '2')));
    const word = fc.oneof(
      fc.constantFrom(...names),
      fc.constantFrom('2018', '1.5', 'new', 'sedan', '250', '650', 'x', 'c'),
      fc.string({ maxLength: 5 }),
    );
    const typed = fc.constantFrom(...makes).chain((make) => {
      const own = fc.constantFrom(...make.models.map(({ name }) => name));
      return fc.tuple(fc.constant(make.name), fc.array(fc.oneof(word, own), { maxLength: 3 }));
    });
    const holds = fc.property(typed, ([make, words]) => {
      const fields = { vehicle_type, make, model: words.join(' ') };
      const offered = ['make', 'model'].flatMap((field) => suggestVehicles(fields, field));
      offered.forEach(assertPickable);
      for (const vehicle of [...offered, recogniseVehicle(fields) ?? fields]) {
        assert.equal(vehicle.make, make);
      }
    });
    fc.assert(holds, { seed: 1, numRuns: 1000 });
  });
}
