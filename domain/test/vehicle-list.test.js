import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listOf } from '../vehicle-list/index.js';
import { recogniseVehicle, suggestVehicles } from '../vehicle-search.js';
import { classFitsType, VEHICLE_TYPES } from '../vehicles.js';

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
