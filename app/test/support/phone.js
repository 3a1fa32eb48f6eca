import { Platform } from 'react-native';
import { eventually, userOf } from '../../../e2e/support/user.js';

const newDevice = () => ({
  storage: new Map(),
  readDelay: 0,
  notices: [],
  permissionAnswer: 'granted',
});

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

const isHost = (type) => (node) => node.type === type;
const wordsOf = (node) => (typeof node === 'string' ? node : node.children.map(wordsOf).join(''));

/** A user of the phone app. Each start loads every module afresh, as a real one does. */
export function phoneUser(world, url) {
  const devices = { own: newDevice() };
  const realNow = Date.now;
  let device = devices.own;
  let library;
  let screen;
  let focused;
  let stopTimers;

  const shown = (test, root = screen.root) =>
    root.findAll(
      (node) =>
        typeof node.type === 'string' && test(node) && !library.isHiddenFromAccessibility(node),
    );
  const textIn = (root) => shown(isHost('Text'), root).map(wordsOf).join('\n');
  const controls = () => shown(({ props }) => ['button', 'radio', 'tab'].includes(props.role));
  const nameOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
  const input = (label) => screen.getByLabelText(label);
  const fire = (...args) => library.fireEvent(...args);

  const user = userOf({
    platform: Platform.OS,
    device: () => device,
    screen: () => screen,
    fire,
    /** `prepare` runs when the modules are fresh but nothing has been rendered. */
    async open(name, prepare) {
      if (name) device = devices[name] ??= newDevice();
      global.device = device;
      device.notices = [];
      process.env.EXPO_PUBLIC_API_URL = url;
      stopTimers = trackTimers();
      jest.resetModules();
      library = require('@testing-library/react-native/pure');
      prepare?.();
      const { createElement } = require('react');
      screen = library.render(createElement(require('../../App').default));
      await eventually(() => screen.root.children);
    },
    async close() {
      screen.unmount();
      stopTimers();
      // A closed app's late callbacks must not reach the storage of its next start.
      device = devices[Object.keys(devices).find((name) => devices[name] === device)] = {
        ...device,
        storage: new Map(device.storage),
      };
    },
    finish() {
      Date.now = realNow;
      return user.close();
    },

    text: () => textIn(screen.root),
    parts: (testID) => shown(({ props }) => props.testID === testID).map(textIn),
    controls: () =>
      controls().map((node) => ({
        role: node.props.role,
        label: nameOf(node),
        disabled: Boolean(node.props.accessibilityState?.disabled),
      })),
    press(label, times) {
      const control = controls().find((node) => nameOf(node) === label);
      // Within one act nothing renders, as within one frame.
      library.act(() => {
        for (let count = 0; count < times; count += 1) library.fireEvent.press(control);
      });
    },
    type(label, text) {
      if (focused !== label && screen.queryByLabelText(focused ?? '')) user.leave(focused);
      focused = label;
      fire(input(label), 'focus');
      library.fireEvent.changeText(input(label), text);
    },
    leave: (label) => fire(input(label), 'blur'),
    valueOf: (label) => input(label).props.value,
    async pickDate(date) {
      await user.tap(/^Preferred drop-off date/);
      const picker = await eventually(() => screen.UNSAFE_getByType('DateTimePicker'));
      const picked = date ? new Date(`${date}T07:30`) : picker.props.value;
      if (date || Platform.OS === 'android') fire(picker, 'change', { type: 'set' }, picked);
      if (Platform.OS === 'ios') library.fireEvent.press(screen.getByText('Confirm'));
    },
    refresh() {
      const [list] = shown(({ props }) => props.refreshControl);
      library.act(() => list.props.refreshControl.props.onRefresh());
    },
    scrollToEnd() {
      const [list] = shown(({ props }) => props.refreshControl);
      const height = 200 * list.props.data.length;
      fire(list, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
      fire(list, 'contentSizeChange', 390, height);
      list
        .findAll((node) => node.props.cellKey && node.props.onCellLayout)
        .forEach(({ props }) =>
          props.onCellLayout(
            { nativeEvent: { layout: { x: 0, y: 200 * props.index, width: 390, height: 200 } } },
            props.cellKey,
            props.index,
          ),
        );
      library.fireEvent.scroll(list, {
        nativeEvent: {
          contentOffset: { x: 0, y: height - 800 },
          contentSize: { width: 390, height },
          layoutMeasurement: { width: 390, height: 800 },
        },
      });
    },

    async setAirplaneMode(on) {
      device.airplaneMode = on;
      await (on ? world.spoil({ call: '.', reply: 'refused' }) : world.mend());
      device.onNetwork({ isConnected: !on, isInternetReachable: !on });
    },
    shiftClock: (ms) => void (Date.now = () => realNow() + ms),
    answerPermission: (answer) => void (device.permissionAnswer = answer),
    notices: () => device.notices.map(({ title, body }) => ({ title, body })),
    tapNotice: () =>
      device.onNoticeTapped({ notification: { request: { content: device.notices.at(-1) } } }),
    clipboard: () => device.clipboard,
    storage: () => JSON.stringify([...device.storage]),
  });
  return user;
}
