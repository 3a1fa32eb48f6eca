import assert from 'node:assert/strict';
import { daysFromToday } from '../../domain/dates.js';
import { catalogueOf } from '../../domain/language.js';
import { openSailing, tickRow } from '../support/desk.js';
import { failRefreshes, REASON, RIGHT_SHIP, statusesOf } from '../support/sailings.js';
import { signIn, slowRefreshes } from '../support/steps.js';
import { eventually } from '../support/user.js';

export default {
  async 'a sailing is added once, edited and removed, and cannot arrive before it leaves'(scene) {
    const { user, world } = scene;
    await signIn(user, await world.staff());
    await user.tap('Sailings');
    await user.see('No sailings yet');
    await user.tap('Add sailing');
    await user.type('Vessel', ' MV  Contoh ');
    await user.pickDate(daysFromToday(9), 'Departure date');
    await user.pickDate(daysFromToday(8), 'Arrival date');
    await user.tap('Save sailing');
    await user.see('The arrival cannot be before the departure');
    await user.pickDate(daysFromToday(16), 'Arrival date');
    await world.spoil({ call: 'POST /sailings$', times: 1, reply: 'lost' });
    await user.doubleTap('Save sailing');
    await user.see('MV Contoh saved');
    const [sailing, ...others] = await world.sailings();
    assert.deepEqual([sailing.departs_on, others], [daysFromToday(9), []]);

    await user.tap(/^MV Contoh, Planned/);
    await user.tap('Change sailing');
    await user.type('Vessel', 'MV Lain');
    await failRefreshes(world);
    await user.seeEnabled('Save sailing');
    await world.changeSailing(sailing, { arrives_on: daysFromToday(18) });
    await user.tap('Save sailing');
    await user.see(/changed from another screen\nArrival date: /);
    await user.seeDisabled('Save sailing');
    assert.equal((await world.sailings())[0].vessel, 'MV Contoh');
    await user.tap("I've checked, carry on");
    await user.tap('Save sailing');
    await user.see('MV Lain saved');
    await user.seeNo('MV Contoh');
    assert.equal((await world.sailings())[0].arrives_on, daysFromToday(18));

    await user.setAirplaneMode(true);
    for (const write of ['Change sailing', 'Remove', /^Depart/]) await user.seeDisabled(write);
    await user.setAirplaneMode(false);
    await user.tap('Remove');
    await user.tap('Yes, remove it');
    await user.see(/No sailings yet.*MV Lain removed/s);
  },

  async 'a note to those aboard that never reached the server is not called saved'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [car] = await world.fillYard(1);
    await world.depart(sailing, [car]);
    const notes = async () => (await world.read(car)).updates.flatMap(({ note }) => note ?? []);
    await signIn(user, await world.staff());
    await openSailing(user, sailing);
    await user.tap('Change date');
    await user.type(REASON, 'Rough seas');
    await world.spoil({ call: '^PATCH /sailings', times: 1, reply: 'refused' });
    await user.tap('Save sailing');
    await user.see('Not saved. Please try again.');
    await user.seeValue(REASON, 'Rough seas');
    assert.deepEqual(await notes(), []);

    await user.tap('Save sailing');
    await user.see('Sample Ship saved');
    assert.deepEqual(await notes(), ['Rough seas']);

    await user.tap('Change date');
    await user.type(REASON, 'Rough seas');
    await user.see('1 customer will be told');
    await user.tap('Save sailing');
    await eventually(async () => assert.deepEqual(await notes(), ['Rough seas', 'Rough seas']));
  },

  async 'Save waits while an attempt is in doubt, so a sailing retyped meanwhile is not doubled'(
    scene,
  ) {
    const { user, world } = scene;
    await signIn(user, await world.staff());
    await user.tap('Sailings');
    await user.tap('Add sailing');
    await user.type('Vessel', 'MV Contoh');
    await world.spoil({ call: '^POST /sailings$', times: 1, reply: 'lost' });
    await world.spoil({ call: '/settle', reply: { status: 429, body: '{"error":{"code":"x"}}' } });
    await user.tap('Save sailing');
    await eventually(async () => assert.ok((await world.calls('/settle')).length > 0));
    await user.see('will check whether it was saved');
    await user.type('Vessel', 'MV Lain');
    await user.seeDisabled('Save sailing');

    await world.mend();
    await user.see('MV Contoh saved');
    assert.deepEqual(
      (await world.sailings()).map(({ vessel }) => vessel),
      ['MV Contoh'],
    );
  },

  async 'ticks outlast a refresh and a restart, and no car sails unseen or stays unexplained'(
    scene,
  ) {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const [going, left, taken] = await world.fillYard(3);
    await signIn(user, await world.staff());
    await openSailing(user, sailing);
    await user.see('3 of 3 ticked');
    const [late] = await world.fillYard(1);
    await user.refresh();
    await user.see('1 vehicle joined this list after you opened it');
    await user.tap(tickRow(left));
    await user.see('2 of 4 ticked');

    await user.restart();
    await openSailing(user, sailing);
    await user.see('2 of 4 ticked');
    assert.doesNotMatch(await user.storage(), /Yard Customer|\+6013/);
    await user.tap('Depart with 2 vehicles');
    await user.see(`Staying in the yard: 2 vehicles\n${left.plate}, ${late.plate}`);
    await slowRefreshes(world);
    await world.move(taken, ['dispatched']);
    await user.doubleTap('Yes, depart');
    await user.see(`1 vehicle did not move\nNo longer in the yard: ${taken.plate}`);
    await user.see('Sample Ship departed with 1 vehicle');
    assert.deepEqual(await statusesOf(world, [going, left, late]), [
      'dispatched',
      'received_at_port',
      'received_at_port',
    ]);

    await user.tap('In yard (2)');
    await user.seeDisabled('Add 0 vehicles to this ship');
    await user.tap(tickRow(late));
    await user.tap('Add 1 vehicle to this ship');
    await world.spoil({ call: '/depart', times: 1, reply: 'lost' });
    await user.tap('Yes, add');
    await user.see('1 vehicle added to Sample Ship');
    assert.deepEqual(await statusesOf(world, [left, late]), ['received_at_port', 'dispatched']);
  },

  async 'a ship at sea gives its manifest, takes a new date with a note, and arrives'(scene) {
    const { user, world } = scene;
    const sailing = await world.addSailing({ vessel: 'MV <b>Tebal' });
    const customer = await world.customer({ full_name: 'Zoë <i>Contoh' });
    const car = await world.book(customer, { make: '=1+1' });
    await world.move(car, ['received_at_port']);
    await world.depart(sailing, [car]);
    await signIn(user, await world.staff());
    await openSailing(user, sailing);

    await user.tap('Download CSV');
    await eventually(async () => {
      const [{ name, content }] = await user.savedFiles();
      assert.equal(name, `manifest-KLG-KCH-${sailing.departs_on}.csv`);
      assert.match(content, /^\uFEFF[^\uFEFF].*WXY1234.*'=1\+1/s);
      assert.match(content, /Zoë <i>Contoh/);
    });
    await user.tap('Print manifest');
    await eventually(async () => {
      const [page] = await user.printed();
      assert.match(page, /MV &lt;b&gt;Tebal.*WXY1234.*Zoë &lt;i&gt;Contoh.*1 vehicle in all/s);
    });

    await user.tap('Change date');
    await user.pickDate(daysFromToday(14), 'Arrival date');
    await user.type(REASON, 'Monsoon');
    await user.tap('Save sailing');
    await user.see('saved');
    await user.see(catalogueOf('en').date(daysFromToday(14)));
    await user.tap('Arrive with 1 vehicle');
    await user.tap(RIGHT_SHIP);
    await world.spoil({ call: '/arrive$', times: 1, reply: 'refused' });
    await user.tap('Yes, arrive');
    await user.see('Not saved');
    await user.tap('Yes, arrive');
    await user.seeEnabled(/^MV <b>Tebal, Arrived/);
    const { status, updates } = await world.read(car);
    assert.deepEqual([status, updates.flatMap(({ note }) => note ?? [])], ['arrived', ['Monsoon']]);
  },
};
