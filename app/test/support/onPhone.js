import { phoneUser } from './phone';
import { remoteWorld } from './remoteWorld';

// Updates come from a real server, in their own time, and the tests wait for them as a user would.
global.IS_REACT_ACT_ENVIRONMENT = false;

const { world, stop } = remoteWorld();
afterAll(stop);

/** Runs each scenario with a fresh server and a fresh install, starting at Welcome. */
export function phoneTests(scenarios) {
  for (const [name, scenario] of Object.entries(scenarios)) {
    test(name, async () => {
      const user = phoneUser(world, await world.start());
      const errors = jest.spyOn(console, 'error').mockClear();
      // React Navigation's stack warns of its own use of a deprecated API at every start.
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      try {
        await user.open();
        await scenario({ user, world, errors });
        expect(errors.mock.calls).toEqual([]);
      } finally {
        await user.finish();
        await world.close();
      }
    });
  }
}
