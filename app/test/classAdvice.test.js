import { english as text } from '@seberang/domain/test/english';
import { recogniseVehicle } from '@seberang/domain/vehicle-search';
import { CLASSES_BY_TYPE } from '@seberang/domain/vehicles';
import { classAdvice } from '@seberang/domain/class-advice';

test("the sheet's examples are in the class that they illustrate", () => {
  for (const [vehicle_type, classes] of Object.entries(CLASSES_BY_TYPE)) {
    for (const sizeClass of classes) {
      for (const model of text.size.examples[sizeClass].split(', ')) {
        expect([model, recogniseVehicle({ vehicle_type, make: '', model })?.size_class]).toEqual([
          model,
          sizeClass,
        ]);
      }
    }
  }
});

test.each([
  ['Perodua', 'Myvi', '1850.00', 'A Perodua Myvi usually ships as Small (RM\u00a0399.90 less)'],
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
