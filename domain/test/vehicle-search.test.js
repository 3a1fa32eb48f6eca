import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  recogniseOtherType,
  recogniseVehicle,
  splitName,
  suggestVehicles,
} from '../vehicle-search.js';
import { classOfCapacity } from '../vehicles.js';
import { english } from './english.js';

const car = (make, model) => ({ vehicle_type: 'car', make, model });
const bike = (make, model) => ({ vehicle_type: 'motorcycle', make, model });
const nameOf = ({ make, model }) => `${make} ${model}`;
const suggested = (fields, typingIn = fields.model ? 'model' : 'make') =>
  suggestVehicles(fields, typingIn).map(nameOf);

/** Each row is the make and model as typed, then the vehicle and class that they are taken for. */
function assertRecognised(fieldsOf, rows) {
  for (const [make, model, name, sizeClass] of rows) {
    const vehicle = recogniseVehicle(fieldsOf(make, model));
    const taken = [vehicle && nameOf(vehicle), vehicle?.size_class];
    assert.deepEqual(taken, [name, sizeClass], `${make}, ${model}`);
  }
}

test('a few letters in either field suggest the commonest vehicles that begin with them', () => {
  for (const [fields, names] of [
    [car('', 'hrv'), ['Honda HR-V']],
    [car('perodua my', ''), ['Perodua Myvi']],
    [car('', 'x 50'), ['Proton X50']],
    [car('', 'myvi 1.5 av'), ['Perodua Myvi']],
    [car('', ' ＭＹＶＩ\u200b'), ['Perodua Myvi']],
    [car('PERODUA', ''), ['Perodua Bezza', 'Perodua Axia', 'Perodua Myvi', 'Perodua Alza']],
    [car('prot', ''), ['Proton Saga', 'Proton X50', 'Proton Persona', 'Proton X70']],
    [car('proton', 'x'), ['Proton X50', 'Proton X70', 'Proton X90']],
    [car('merc', 'c class'), ['Mercedes-Benz C-Class']],
    [car('toyota', 'altis'), ['Toyota Corolla Altis']],
    [car('', 'emas7'), ['Proton e.MAS 7']],
    [car('Proton', 'Prevé'), ['Proton Preve']],
    [car('BMW', '32'), ['BMW 3 Series']],
    [car('Datsun', '120Y'), []],
    [car(' - ', ''), []],
    [bike('', 'y15'), ['Yamaha Y15ZR']],
  ]) {
    assert.deepEqual(suggested(fields), names, nameOf(fields));
  }
});

test('a model left over from another car does not hide the make being typed', () => {
  assert.equal(suggested(car('Honda', 'Myvi'), 'make')[0], 'Honda City');
  assert.deepEqual(suggested(car('Honda', 'Myvi'), 'model'), []);
});

test('a nickname, year, trim, engine size or slip does no harm', () => {
  assertRecognised(car, [
    ['VW', 'Golf', 'Volkswagen Golf', 'sedan'],
    ['Kia', 'Cerato', 'Kia Cerato', 'sedan'],
    ['Naza Kia', 'Forte', 'Kia Forte', 'sedan'],
    ['Perodua', '2018 Myvi', 'Perodua Myvi', 'small_car'],
    ['', 'All-New Myvi 1.5 AV', 'Perodua Myvi', 'small_car'],
    ['Toyota', 'Altis 1.8', 'Toyota Corolla Altis', 'sedan'],
    ['toyota', 'HILUX 2.4 G', 'Toyota Hilux', 'big_car'],
    ['Toyota', 'Toyota Hilux', 'Toyota Hilux', 'big_car'],
    ['Toy', 'Hilux', 'Toyota Hilux', 'big_car'],
    ['Toyota', 'Velfire', 'Toyota Vellfire', 'big_car'],
    ['Toyota', 'Alhpard', 'Toyota Alphard', 'big_car'],
    ['Toyata Vios', '', 'Toyota Vios', 'sedan'],
    ['', 'mazda3', 'Mazda 3', 'sedan'],
    ['Proton', 'Savvy', 'Proton Savvy', 'small_car'],
    ['Proton', 'Perdana', 'Proton Perdana', 'sedan'],
    ['Hyundai', 'Grand Starex', 'Hyundai Grand Starex', 'big_car'],
    ['Jaecoo', 'J7', 'Chery Jaecoo J7', 'big_car'],
    ['Peugeot', '2008', 'Peugeot 2008', 'big_car'],
    ['Peugeot', '2008 308', 'Peugeot 308', 'sedan'],
    ['Mini', 'Cooper S', 'Mini Cooper', 'small_car'],
    ['Mini', 'Cooper S Countryman', 'Mini Countryman', 'big_car'],
  ]);
});

test('a badge finds its family, and stays in the suggestion', () => {
  const rows = [
    ['BMW', '320i', 'BMW 320i', 'sedan'],
    ['', '320i M Sport', 'BMW 320i', 'sedan'],
    ['Merc', 'c200', 'Mercedes-Benz C200', 'sedan'],
    ['Benz', 'GLC 300 Coupe', 'Mercedes-Benz GLC 300', 'big_car'],
    ['', 'rx350', 'Lexus RX350', 'big_car'],
    ['BMW', '218i Active Tourer', 'BMW 218i Tourer', 'big_car'],
    ['Lexus', `RX350${'h'.repeat(35)}`, 'Lexus RX', 'big_car'],
  ];
  assertRecognised(car, rows);
  for (const [make, model, name] of rows) assert.equal(suggested(car(make, model))[0], name);
});

test('a whole name comes before a longer one, and a make keeps its own', () => {
  for (const [make, model, first] of [
    ['Mazda', 'CX-3', 'Mazda CX-3'],
    ['BYD', 'Seal', 'BYD Seal'],
    ['Mazda', 'RX-8', 'Mazda RX-8'],
    ['Volvo', 'S70', 'Volvo S70'],
    ['Mazda', '323', 'Mazda 323'],
    ['Toyota', 'Yaris Cross', 'Toyota Yaris Cross'],
  ]) {
    assert.equal(suggested(car(make, model))[0], first);
    assert.equal(nameOf(recogniseVehicle(car(make, model))), first);
  }
  assert.equal(suggested(car('Toyota', 'Corolla Cr'))[0], 'Toyota Corolla Cross');
});

test('the start of a name, or another make’s name, sets no class', () => {
  assertRecognised(car, [
    ['Toyota', 'Hil'],
    ['Toyota', 'Hilu'],
    ['', 'V'],
    ['', '3'],
    ['Foton', 'X50'],
    ['Geely', 'X50'],
    ['Adiva', 'AD3'],
    ['Mazda', 'CX-4'],
    ['Mazda', 'Verisa 5 door'],
    ['Mercedes', 'Citan 200'],
  ]);
});

test('a name sold in two bodies offers both, and sets a class only if one is meant', () => {
  assert.deepEqual(suggested(car('Mazda', '2')), ['Mazda 2 Hatchback', 'Mazda 2 Sedan']);
  assertRecognised(car, [
    ['Mazda', '2', 'Mazda 2', undefined],
    ['Mazda', '2 1.5 HB', 'Mazda 2 Hatchback', 'small_car'],
    ['Toyota', 'Yaris', 'Toyota Yaris', 'small_car'],
    ['Toyota', 'Yaris Sedan', 'Toyota Yaris Sedan', 'sedan'],
    ['Proton', 'Saga 1.3 Aeroback', 'Proton Saga Aeroback', 'small_car'],
  ]);
  const { size_class, options } = recogniseVehicle(car('Proton', 'Saga'));
  assert.deepEqual(
    [size_class, options.map(({ body }) => body)],
    ['sedan', ['saloon', 'hatchback']],
  );
});

test('a motorcycle takes its class from the list, or from a capacity in its name', () => {
  assertRecognised(bike, [
    ['Yamaha', 'Y15ZR', 'Yamaha Y15ZR', 'small_bike'],
    ['Yamaha', 'mt09', 'Yamaha MT-09', 'big_bike'],
    ['Kawasaki', 'Versys 650', 'Kawasaki Versys 650', 'big_bike'],
    ['Kawasaki', 'Ninja', 'Kawasaki Ninja', undefined],
    ['Kawasaki', 'Ninja 250', 'Kawasaki Ninja 250', 'small_bike'],
    ['Kawasaki', 'Ninja 300', 'Kawasaki Ninja 300', 'big_bike'],
    ['KTM', '1190 Adventure', 'KTM Adventure 1190', 'big_bike'],
    ['Harley', 'Fat Boy 114', 'Harley-Davidson Fat Boy 114', 'big_bike'],
    ['SYM', 'Husky ADV 300', 'SYM Husky 300', 'big_bike'],
    ['Yamaha', 'Tracer GT 50th', 'Yamaha Tracer', 'big_bike'],
    ['Benelli', 'TRK 251', 'Benelli TRK 251', 'small_bike'],
    ['Harley', 'Deluxe 107'],
    ['Yamaha', 'Y17ZR 2019'],
    ['Yamaha', 'MT-11'],
  ]);
  const { unlisted, ...vehicle } = recogniseVehicle(bike(' Kove ', '2024 800X'));
  assert.deepEqual([unlisted, nameOf(vehicle)], [true, 'Kove 2024 800X']);
  assert.deepEqual([250, 251].map(classOfCapacity), ['small_bike', vehicle.size_class]);
});

test('a shorter name sets no class while the rest of the text points at a longer one', () => {
  for (const [make, model, first] of [
    ['Toyota', 'corolla corss', 'Toyota Corolla Cross'],
    ['Toyota', 'Corolla 1.8V Cross', 'Toyota Corolla Cross'],
    ['Toyota', 'Cross Corolla', 'Toyota Corolla Cross'],
    ['Toyota', 'corola 1.8 cros', 'Toyota Corolla Cross'],
    ['Toyota', 'yaris corss', 'Toyota Yaris Cross'],
    ['Toyota', 'prius alfa', 'Toyota Prius Alpha'],
    ['Toyota', 'Prius Hybrid C', 'Toyota Prius C'],
    ['Mini', 'cooper contryman', 'Mini Countryman'],
    ['BYD', 'seal lion 7', 'BYD Sealion'],
    ['Citroen', 'C4 Grand Picasso', 'Citroen C4 Picasso'],
    ['Renault', 'Megane Scenic', 'Renault Scenic'],
    ['Subaru', 'Legacy Outback', 'Subaru Outback'],
    ['Hyundai', 'Ioniq EV 5', 'Hyundai Ioniq 5'],
  ]) {
    assert.equal(recogniseVehicle(car(make, model)), undefined, model);
    assert.equal(suggested(car(make, model))[0], first);
  }
});

test('another body’s name, or an unknown word after a family’s, sets no class', () => {
  assertRecognised(car, [
    ['Toyota', 'Corolla Verso'],
    ['Toyota', 'Prius Plus'],
    ['Citroen', 'C4 Cactus'],
    ['Citroen', 'DS3 Crossback'],
    ['Suzuki', 'Swift Sedan'],
    ['Hyundai', 'Accent Hatchback'],
    ['Proton', 'Saga pick up'],
    ['Proton', 'Saga Aerobak'],
    ['Toyota', 'Prius 1.8 Hybrid Luxury', 'Toyota Prius', 'sedan'],
    ['Toyota', 'Yaris 1.5 G', 'Toyota Yaris', 'small_car'],
    ['Merc', 'C180 wagon', 'Mercedes-Benz C180', 'sedan'],
    ['Mini', 'Countryman Cooper S', 'Mini Countryman', 'big_car'],
  ]);
  assert.deepEqual(suggested(car('Toyota', 'Corolla Verso')), []);
});

test('a name that is also sold as an SUV offers both bodies', () => {
  assertRecognised(car, [['Mercedes', 'EQE', 'Mercedes-Benz EQE', undefined]]);
  assert.deepEqual(suggested(car('Mercedes', 'EQE 350')), [
    'Mercedes-Benz EQE 350 Sedan',
    'Mercedes-Benz EQE 350 SUV',
  ]);
});

test('a typed capacity beats a listed one, and two that disagree set no class', () => {
  assertRecognised(bike, [
    ['Honda', 'cb250 hornet', 'Honda Hornet 250', 'small_bike'],
    ['Yamaha', 'virago xv250', 'Yamaha Virago 250', 'small_bike'],
    ['Modenas', 'Versys-X 250', 'Modenas Versys 250', 'small_bike'],
    ['Kawasaki', 'EL250 Eliminator', 'Kawasaki Eliminator 250', 'small_bike'],
    ['Ducati', 'Scrambler 250', 'Ducati Scrambler 250', 'small_bike'],
    ['Yamaha', 'R25 321cc', 'Yamaha YZF-R25 321', 'big_bike'],
    ['Yamaha', 'Ego 900 km', 'Yamaha Ego', 'small_bike'],
    ['Yamaha', 'Y15ZR 1234'],
    ['Honda', 'Rebel 250 500'],
    ['Kove', '250 800X'],
    ['Keeway', 'Superlight 252'],
  ]);
});

test('swapped fields, or a make that holds a model’s name, never give another make', () => {
  for (const fields of [
    bike('Sprint', 'Triumph'),
    car('Boon Koon', 'Van'),
    car('Genesis', 'GV70'),
  ]) {
    assert.equal(recogniseVehicle(fields), undefined, fields.make);
    assert.deepEqual(suggested(fields), [], fields.make);
  }
  assertRecognised(car, [
    ['Myvi', 'Perodua', 'Perodua Myvi', 'small_car'],
    ['S70', 'Volvo', 'Volvo S70', 'sedan'],
    ['Myvi', '1.5 AV', 'Perodua Myvi', 'small_car'],
    ['', 'Myvi smart key', 'Perodua Myvi', 'small_car'],
    ['Adui', 'A4', 'Audi A4', 'sedan'],
  ]);
});

test('a badge that follows its family’s name stays in the suggestion', () => {
  assert.equal(suggested(car('BMW', 'f30 320i'))[0], 'BMW F30 320i');
  assert.equal(suggested(car('Merc', 'c class c200'))[0], 'Mercedes-Benz C-Class C200');
});

test('a make and model in one text are split after the make', () => {
  assert.deepEqual(splitName(' kia  carstar'), { make: 'kia', model: 'carstar' });
  assert.deepEqual(splitName('Mercedes Benz C 200'), { make: 'Mercedes Benz', model: 'C 200' });
  assert.deepEqual(splitName('Perodua new Myvi'), { make: 'Perodua', model: 'new Myvi' });
  for (const typed of ['Land Rover', 'Boon Koon', 'Corolla Cross', 'kia ', '']) {
    assert.equal(splitName(typed), undefined, typed);
  }
});

test('a vehicle typed under the other type is told apart, and given no class', () => {
  assert.equal(recogniseOtherType(bike('Perodua', 'Myvi')).vehicle_type, 'car');
  assert.equal(recogniseOtherType(car('Honda', 'EX5')).vehicle_type, 'motorcycle');
  assert.equal(recogniseVehicle(bike('BMW', '320i')), undefined);
  assert.equal(recogniseOtherType(bike('Honda', 'Beat')), undefined);
  assert.equal(recogniseVehicle(bike('BMW', 'F 800')).size_class, 'big_bike');
});

test('the size sheet’s examples are in the class that they illustrate', () => {
  for (const [sizeClass, examples] of Object.entries(english.size.examples)) {
    const fieldsOf = sizeClass.endsWith('bike') ? bike : car;
    for (const model of examples.split(', ')) {
      assert.equal(recogniseVehicle(fieldsOf('', model))?.size_class, sizeClass, model);
    }
  }
});
