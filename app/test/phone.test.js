// What only the phone app does. The scenarios shared with the browser are in flows/.
import { dropoffWindow } from '@seberang/domain/dates';
import { english } from '@seberang/domain/test/english';
import { asCustomer, card, OFFLINE, toReview, toVehicleStep } from '../../e2e/support/steps.js';
import { phoneTests } from './support/onPhone';

/** Starts the app again, after `prepare` has had its fresh modules. */
async function restartWith(user, prepare) {
  await user.close();
  await user.open(undefined, prepare);
}

phoneTests({
  async 'confirming the date picker without scrolling gives tomorrow'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await user.tap('New shipment');
    await user.tap(/^Port Klang → Port Kuching/);
    // With the app closed, no answer can set its clock back between the two shifts.
    await user.close();
    await scene.world.shiftClock(86_400_000);
    user.shiftClock(86_400_000);
    await user.open();
    await user.tap('Continue booking');
    await user.see('must be tomorrow or later');
    await user.pickDate();
    await user.see(english.date(dropoffWindow().earliest));
    await user.seeNo('must be tomorrow or later');
  },

  async 'unknown reachability at start is not offline'(scene) {
    const { user, world } = scene;
    await world.spoil({ call: '.', reply: 'never' });
    await user.tap('Sign in');
    user.device().onNetwork({ isConnected: true, isInternetReachable: null });
    user.device().onNetwork({ isConnected: null, isInternetReachable: null });
    await user.type('E-mail', 'a');
    expect(user.text()).not.toContain(OFFLINE);
    expect(user.device().netInfoSettings.reachabilityUrl).toMatch(
      /^http:\/\/127.0.0.1:\d+\/health$/,
    );
  },

  async 'the banner clears when the API answers, whatever NetInfo says'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await user.setAirplaneMode(true);
    await user.see(OFFLINE);
    await world.mend();
    await user.seeNo(OFFLINE);
  },

  async 'a sheet puts the keyboard away, and Back closes it'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    const { BackHandler, Keyboard } = require('react-native');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await user.type('Make', 'Pro');
    await user.tap(/^Size class/);
    await user.seeOptions(['Small', 'Sedan', 'Big Car']);
    expect(dismiss).toHaveBeenCalled();
    expect(listen.mock.lastCall[1]()).toBe(true);
    await user.seeValue('Make', 'Pro');
  },

  async 'a write while slow storage is being read loses neither token nor draft'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await toReview(user);
    user.device().readDelay = 50;
    await restartWith(user, () => {
      require('../src/stores/session').dismissDeleted();
      require('../src/stores/draft').discardDraft();
    });
    await user.tap('Continue booking');
    await user.see(/Check your booking.*Honda City/s);
  },

  async 'the notification that started the app opens its booking'(scene) {
    const { user } = scene;
    const { booking } = await asCustomer(scene, {});
    user.device().lastResponse = {
      notification: { request: { content: { data: { bookingId: booking.id } } } },
    };
    await user.restart();
    await user.seeParts('timeline-entry', [/^Confirmed/]);
  },

  async 'a render error shows a way back'(scene) {
    const { user, errors } = scene;
    const { booking } = await asCustomer(scene, {});
    errors.mockImplementation(() => {});
    const text = require('@seberang/domain/test/english').english;
    text.detail.next.confirmed = undefined;
    await user.tap(card(booking));
    await user.see('Something went wrong');
    await user.tap('Back to the start');
    await user.seeEnabled(card(booking));
    errors.mockRestore();
  },

  async 'a release build with a plain HTTP address does not run, and says why'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await restartWith(user, () => {
      const address = require('../src/config/address');
      const { apiAddress } = address;
      address.apiAddress = () => apiAddress(false);
    });
    await user.see('This app has no secure server');
    expect(user.controls()).toEqual([]);
  },
});
