import { Platform } from 'react-native';
import { eventually, userOf } from '../../../e2e/support/user.js';
import { scrollToEnd } from './scroll';
import { nameOf, shown, textIn } from './tree';

const newDevice = () => ({ storage: new Map(), readDelay: 0, permissionAnswer: 'granted' });

/** An app's timers end with it. Returns the function that ends those set from now on. */
function trackTimers() {
  const { setTimeout } = global;
  const timers = [];
  global.setTimeout = (...args) => timers[timers.push(setTimeout(...args)) - 1];
  return () => {
    global.setTimeout = setTimeout;
    timers.forEach(clearTimeout);
  };
}

/** A user of the phone app. Each start loads every module afresh, as a real one does. */
export function phoneUser(world, url) {
  const devices = {};
  const realNow = Date.now;
  let inHand = 'own';
  let library, screen, focused, stopTimers, language;

  const device = () => devices[inHand];
  const find = (test) => shown(screen.UNSAFE_root, test);
  const controls = () =>
    find(({ props }) => ['button', 'radio', 'checkbox', 'tab'].includes(props.role));
  const input = (label) => find((node) => node.type === 'TextInput' && nameOf(node) === label)[0];
  const list = () => find(({ props }) => props.refreshControl)[0];
  const fire = (...args) => library.fireEvent(...args);

  function startProcess(name) {
    inHand = name;
    global.device = Object.assign((devices[name] ??= newDevice()), { notifications: [], language });
    process.env.EXPO_PUBLIC_API_URL = url;
    stopTimers = trackTimers();
    jest.resetModules();
  }

  const user = userOf({
    platform: Platform.OS,
    device,
    /** `prepare` runs when the modules are fresh but nothing has been rendered. */
    async open(name = inHand, prepare) {
      startProcess(name);
      library = require('@testing-library/react-native/pure');
      prepare?.();
      screen = library.render(require('react').createElement(require('../../App').default));
      await user.see(/\w/);
    },
    /** Closes the app, and loads its code as the system does for a task: nothing is mounted. */
    async startHeadless() {
      await user.close();
      startProcess(inHand);
      require('../../index');
    },
    async close() {
      screen?.unmount();
      screen = undefined;
      stopTimers();
      // A closed app's late callbacks must not reach the storage of its next start.
      devices[inHand] = { ...device(), storage: new Map(device().storage) };
    },
    finish() {
      Date.now = realNow;
      return user.close();
    },

    text: () => textIn(screen.UNSAFE_root),
    parts: (testID) => find(({ props }) => props.testID === testID).map(textIn),
    controls: () =>
      controls().map((node) => ({
        role: node.props.role,
        label: nameOf(node),
        disabled: Boolean(node.props.accessibilityState?.disabled),
        chosen: Boolean(node.props.accessibilityState?.checked),
      })),
    press(label, times) {
      const control = controls().find((node) => nameOf(node) === label);
      // Within one act nothing renders, as within one frame.
      library.act(() => {
        for (let count = 0; count < times; count += 1) fire(control, 'press');
      });
    },
    type(label, text) {
      if (focused && focused !== label && input(focused)) user.leave(focused);
      focused = label;
      fire(input(label), 'focus');
      fire(input(label), 'changeText', text);
    },
    /** A scanner's keys go to the focused field, and otherwise to the unseen one that waits for them. */
    pressKeys(keys) {
      for (const key of keys) {
        const unseen = screen.getByTestId('scanner', { includeHiddenElements: true });
        const { props } = (focused && input(focused)) || unseen;
        const submits = key === '\n' && !props.multiline;
        library.act(
          () => void (submits ? props.onSubmitEditing() : props.onChangeText(props.value + key)),
        );
      }
    },
    leave: (label) => fire(input(label), 'blur'),
    enter: (label) => void fire(input(label), 'submitEditing'),
    valueOf: (label) => input(label).props.value,
    /** With no date, confirms whatever the picker opens at. */
    async pickDate(date, label = 'Preferred drop-off date') {
      await user.tap(new RegExp(`^${label}`));
      const picker = await eventually(() => screen.UNSAFE_getByType('DateTimePicker'));
      const picked = date ? new Date(`${date}T07:30`) : picker.props.value;
      if (date || Platform.OS === 'android') fire(picker, 'change', { type: 'set' }, picked);
      if (Platform.OS === 'ios') fire(screen.getByText('Confirm'), 'press');
    },
    refresh: () => void library.act(() => list().props.refreshControl.props.onRefresh()),
    dismissSheet: () => fire(find(({ props }) => props.testID === 'sheet')[0], 'close'),
    scrollToEnd: () => scrollToEnd(list(), fire),

    async setAirplaneMode(on) {
      device().airplaneMode = on;
      await (on ? world.spoil({ call: '.', reply: 'refused' }) : world.mend());
      device().onNetwork({ isConnected: !on, isInternetReachable: !on });
    },
    setDeviceLanguage: (tag) => void (language = tag),
    shiftClock: (ms) => void (Date.now = () => realNow() + ms),
    answerPermission: (answer) => void (device().permissionAnswer = answer),
    notifications: () => device().notifications.map(({ title, body }) => ({ title, body })),
    tapNotification: () =>
      device().onNotificationTapped({
        notification: { request: { content: device().notifications.at(-1) } },
      }),
    printed: () => device().printed ?? [],
    savedFiles: () => device().shared ?? [],
    clipboard: () => device().clipboard,
    storage: () => JSON.stringify([...device().storage]),
  });
  return user;
}
