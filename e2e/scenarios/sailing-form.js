import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { atShip, failRefreshes, REASON } from '../support/sailings.js';
import { signIn } from '../support/steps.js';

const datesOf = ({ cutoff_on, departs_on, arrives_on }) => [cutoff_on, departs_on, arrives_on];
const inDays = (...days) => days.map((each) => daysFromToday(each));
const lastNote = async (world, car) => (await world.read(car)).updates.at(-1).note;

export default {
  async 'a new sailing starts from the route’s last, and says whom it gives a ship'(scene) {
    const { user, world } = scene;
    const [departs_on, arrives_on] = inDays(20, 25);
    await world.addSailing({ vessel: 'MV Contoh', departs_on, arrives_on });
    await world.addSailing({ vessel: 'MV Sabah', route_id: 'KLG-BKI' });
    const [car] = await world.fillYard(2);
    await signIn(user, await world.staff());
    await user.tap('Sailings');
    await user.see(/MV Contoh.*2 waiting/s);
    await user.tap('Add sailing');
    await user.seeValue('Vessel', 'MV Sabah');
    await user.see('No customer needs to be told');
    await user.tap(/^Route/);
    await user.tap('Port Klang → Port Kuching');
    await user.seeValue('Vessel', 'MV Contoh');
    await user.pickDate(daysFromToday(6), 'Departure date');
    await user.see('2 customers will be told');
    await user.type(REASON, 'An extra crossing');
    await user.tap('Save sailing');
    await user.see('MV Contoh saved');
    assert.deepEqual(datesOf((await world.read(car)).expected_sailing), inDays(5, 6, 11));
    assert.equal(await lastNote(world, car), 'An extra crossing');
  },

  async 'the arrival and the cut-off follow the departure until they are edited'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [car] = await world.fillYard(3);
    await atShip(scene, sailing);
    await user.tap('Change sailing');
    await user.seeDisabled('Save sailing');
    await user.pickDate(daysFromToday(5), 'Departure date');
    await user.tap('Back');
    await user.tap('Keep editing');
    await user.pickDate(sailing.cutoff_on, 'Last drop-off day');
    await world.spoil({ call: '/reach', delay: 2000 });
    await user.pickDate(daysFromToday(7), 'Departure date');
    await user.seeDisabled('Save sailing');
    await user.see('3 customers will be told');
    await user.tap('Full');
    await user.type(REASON, 'Engine repairs');
    await user.tap('Save sailing');
    await user.see('Sample Ship saved');
    const [saved] = await world.sailings();
    assert.deepEqual([datesOf(saved), saved.full], [inDays(2, 7, 15), true]);
    assert.equal(await lastNote(world, car), 'Engine repairs');
  },

  async 'a removal says whom it reaches, takes a reason, and waits for a colleague’s change'(
    scene,
  ) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [car] = await world.fillYard(2);
    await atShip(scene, sailing);
    await user.tap('Remove');
    await user.see('2 customers will be told');
    await failRefreshes(world);
    await world.changeSailing(sailing, { vessel: 'MV Ganti' });
    await user.tap('Yes, remove it');
    await user.see('Vessel: Sample Ship → MV Ganti');
    await world.mend();
    await user.tap("I've checked, carry on");
    await user.tap('Remove');
    await user.type('Reason (optional)', 'In dry dock');
    await user.tap('Yes, remove it');
    await user.see('MV Ganti removed');
    assert.equal(await lastNote(world, car), 'In dry dock');
  },
};
