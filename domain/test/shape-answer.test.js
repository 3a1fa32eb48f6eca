import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ownVehicle, subjectOf, usualClassIn } from '../shape-answer.js';

function answered(vehicle_type, make, model, shape) {
  const fields = { vehicle_type, make, model };
  return { ...fields, shapeAnswer: { about: subjectOf(fields), shape } };
}

test('an answer stays while a year, litres or the make is added', () => {
  const fields = answered('car', '', 'Carstar', 'mpv');
  for (const model of ['carstar 2', 'Carstar 200', 'Carstar 2001', '2001 Carstar 2.0']) {
    assert.equal(usualClassIn({ ...fields, make: 'Kia', model }), 'big_car', model);
  }
});

test('an answer never passes to another vehicle', () => {
  const fields = answered('car', 'Peugeot', '806', 'mpv');
  assert.equal(usualClassIn({ ...fields, model: '106' }), undefined);
  assert.equal(usualClassIn({ ...fields, make: 'Datsun' }), undefined);
  assert.equal(usualClassIn({ ...fields, model: '208' }), 'small_car');
});

test('a capacity typed after the answer wins, and a year does not', () => {
  const fields = answered('motorcycle', 'Kove', 'Rally', 'small_bike');
  assert.equal(usualClassIn({ ...fields, model: 'Rally 450' }), 'big_bike');
  assert.equal(usualClassIn({ ...fields, model: 'Rally 2024' }), 'small_bike');
});

test('a listed vehicle that is not theirs gives no class until they answer', () => {
  const fields = answered('car', 'Toyota', 'Corolla', null);
  assert.deepEqual([ownVehicle(fields), usualClassIn(fields)], [undefined, undefined]);
  assert.equal(ownVehicle({ ...fields, model: 'Vios' }).model, 'Vios');
});
