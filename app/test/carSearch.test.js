import { CLASSES_BY_TYPE } from '@seberang/domain/vehicles';
import { CARS } from '../src/config/cars';
import { english as text } from '@seberang/domain/test/english';
import { classAdvice } from '../src/shipment/advice';
import { recogniseCar, suggestCars } from '../src/shipment/carSearch';

const suggested = (make, model) =>
  suggestCars({ make, model }, model ? 'model' : 'make').map(text.vehicleName);

test.each([
  ['', 'hrv', ['Honda HR-V']],
  ['perodua my', '', ['Perodua Myvi']],
  ['', 'x 50', ['Proton X50']],
  ['', 'myvi 1.5 av', ['Perodua Myvi']],
  ['', ' ＭＹＶＩ\u200b', ['Perodua Myvi']],
  ['PERODUA', '', ['Perodua Bezza', 'Perodua Axia', 'Perodua Myvi', 'Perodua Alza']],
  ['proton', 'x', ['Proton X50', 'Proton X70', 'Proton X90']],
  ['Honda', 'myv', ['Perodua Myvi']],
  ['merc', 'c class', ['Mercedes-Benz C-Class']],
  ['toyota', 'altis', ['Toyota Corolla Altis']],
  ['', 'emas7', ['Proton e.MAS 7']],
  ['Proton', 'Prevé', ['Proton Preve']],
  ['Datsun', '120Y', []],
  [' - ', '', []],
])('make %j and model %j suggest %j', (make, model, names) => {
  expect(suggested(make, model)).toEqual(names);
});

test.each([
  ['toyota', 'HILUX 2.4 G', 'Hilux'],
  ['', 'hilux', 'Hilux'],
  ['Toyota', 'Toyota Hilux', 'Hilux'],
  ['Toyota', 'Yaris Cross', 'Yaris Cross'],
  ['Jaecoo', 'J7', 'Jaecoo J7'],
  ['Toyota', 'Hil', undefined],
  ['Mazda', 'CX-3', undefined],
  ['Mazda', '323', undefined],
  ['Smart', '3', undefined],
  ['Foton', 'X50', undefined],
])('make %j and model %j are taken as %j', (make, model, known) => {
  expect(recogniseCar({ make, model })?.model).toBe(known);
});

test('every listed car has a car class, and is found and recognised by its own name', () => {
  for (const car of CARS) {
    expect(CLASSES_BY_TYPE.car).toContain(car.size_class);
    expect(suggestCars(car, 'model')).toContain(car);
    expect(recogniseCar(car)).toBe(car);
  }
});

test("the sheet's examples are in the class that they illustrate", () => {
  for (const [sizeClass, examples] of Object.entries(text.size.examples)) {
    for (const model of examples.split(', ')) {
      expect(recogniseCar({ make: '', model }).size_class).toBe(sizeClass);
    }
  }
});

test.each([
  ['Perodua', 'Myvi', '1850.00', 'A Perodua Myvi usually ships as Small (RM 399.90 less)'],
  ['Perodua', 'Myvi', '1450.10', 'A Perodua Myvi usually ships as Small (same fare)'],
  ['Isuzu', 'D-Max', '1850.00', 'An Isuzu D-Max usually ships as Big Car'],
])('a %s %s booked as a Sedan at %s', (make, model, sedanFare, advice) => {
  const route_id = 'KLG-KCH';
  const tariff = {
    routes: [{ id: route_id, active: true }],
    fares: [
      { route_id, size_class: 'small_car', price_myr: '1450.10' },
      { route_id, size_class: 'sedan', price_myr: sedanFare },
    ],
  };
  const fields = { route_id, vehicle_type: 'car', size_class: 'sedan', make, model };
  expect(text.size.advice(classAdvice(tariff, fields))).toBe(advice);
});
