import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expect } from './support/client.js';
import { bookingDetails } from './support/people.js';
import { worldFor } from './support/world.js';

test('each route and class is booked at its listed fare', async (t) => {
  const user = await (await worldFor(t)).signUp();
  const { fares } = await expect(user.get('/fares'), 200);
  assert.equal(new Set(fares.map(({ price_myr }) => price_myr)).size, 20);
  for (const { route_id, size_class, price_myr } of fares) {
    const vehicle_type = size_class.endsWith('bike') ? 'motorcycle' : 'car';
    const booking = await user.book({ route_id, vehicle_type, size_class });
    assert.equal(booking.quoted_price_myr, price_myr);
  }
});

test('a changed fare must be confirmed anew, and leaves earlier bookings alone', async (t) => {
  const world = await worldFor(t);
  const user = await world.signUp();
  const earlier = await user.book();
  await world.setFare('KLG-KCH', 'sedan', '1900.50');

  const details = bookingDetails({ expected_price_myr: '1850.00' });
  const { price_myr, error } = await expect(user.confirm(details), '409 fare_changed');
  assert.equal(price_myr, '1900.50');
  assert.match(error.message, /RM 1,900\.50/);
  const booking = await user.book({ ...details, expected_price_myr: '1900.5' });
  assert.equal(booking.quoted_price_myr, '1900.50');
  assert.equal((await user.read(earlier)).quoted_price_myr, '1850.00');
});

test('a missing fare or a closed route takes no booking, and earlier ones go on', async (t) => {
  const world = await worldFor(t);
  const user = await world.signUp();
  const earlier = await user.book();
  await world.unsetFare('BKI-KLG', 'sedan');
  await world.setRouteOpen('KLG-KCH', false);

  for (const route_id of ['BKI-KLG', 'KLG-KCH']) {
    const { error } = await expect(
      user.confirm({ route_id, expected_price_myr: '1850.00' }),
      '422 no_fare',
    );
    assert.equal(error.message, 'This route is not available for this vehicle');
  }
  const { routes } = await expect(user.get('/routes'), 200);
  assert.deepEqual(
    routes.filter(({ active }) => !active),
    [{ id: 'KLG-KCH', origin_port: 'Port Klang', destination_port: 'Port Kuching', active: false }],
  );
  await world.clerk.advance(earlier, 'collected');
});
