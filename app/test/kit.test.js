// What the kit hands to a phone's own views, which a browser cannot show.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform, StyleSheet } from 'react-native';
import { Button } from '../src/components/kit/Button';
import { DateField } from '../src/components/kit/DateField';
import { TextField } from '../src/components/kit/TextField';
import { Language } from '../src/stores/language';
import { colours } from '../src/styles/theme';

global.device = { storage: new Map(), readDelay: 0 };
jest.useFakeTimers(); // The picker slides in for longer than these tests last.

const hostAbove = ({ parent }) => (typeof parent.type === 'string' ? parent : hostAbove(parent));
const onIos = Platform.OS === 'ios' ? test : test.skip;

test("a second touch is ignored only if it is at once and at the first one's spot", () => {
  const pressed = [];
  render(
    ['Open', 'Delete'].map((label) => (
      <Button key={label} label={label} onPress={() => pressed.push(label)} />
    )),
  );
  const touch = (label, pageY, timestamp) =>
    fireEvent.press(screen.getByLabelText(label), {
      nativeEvent: { pageX: 100, pageY, timestamp },
    });
  touch('Open', 700, 0);
  touch('Delete', 712, 300);
  expect(pressed).toEqual(['Open']);

  touch('Delete', 712, 1000);
  touch('Open', 640, 1100);
  fireEvent.press(screen.getByLabelText('Delete'), { nativeEvent: {} }); // As TalkBack presses.
  expect(pressed).toEqual(['Open', 'Delete', 'Open', 'Delete']);
});

test("a field's error appears inside a live View that was already there", () => {
  render(<TextField label="Plate" value="" />);
  const region = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props['aria-live'] === 'polite',
  );
  screen.rerender(<TextField label="Plate" value="" error="Enter the plate" />);
  expect(hostAbove(screen.getByText('Enter the plate'))).toBe(region);
});

test("the cursor is in the app's colour", () => {
  render(<TextField label="Plate" value="" />);
  const { cursorColor, selectionColor } = screen.getByLabelText('Plate').props;
  expect(Platform.select({ ios: selectionColor, android: cursorColor })).toBe(colours.accent);
});

function openPicker(language = 'en') {
  render(
    <Language value={language}>
      <DateField label="Day" value="2027-03-02" earliest="2027-03-01" latest="2027-03-31" />
    </Language>,
  );
  fireEvent.press(screen.getByLabelText(/^Day/));
  return screen.UNSAFE_getByType('DateTimePicker');
}

test("the date picker's buttons and months are in the language in use", () => {
  const { locale, positiveButton, negativeButton } = openPicker('ms').props;
  if (Platform.OS === 'ios') {
    expect(locale).toBe('ms-MY');
    expect(screen.getAllByText(/^(Sahkan|Batal)$/)).toHaveLength(2);
  } else {
    expect([positiveButton.label, negativeButton.label]).toEqual(['Sahkan', 'Batal']);
  }
});

onIos("iOS's calendar is centred, and fits a phone on its side", () => {
  const upright = openPicker();
  expect(upright.props.display).toBe('inline');
  expect(StyleSheet.flatten(hostAbove(upright).props.style).alignItems).toBe('center');
  screen.unmount();

  Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
  expect(openPicker().props.display).toBe('spinner');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
