import { Touchable } from '../kit/Touchable';

/** A list's card or row for a `booking`. `onDown` is called as soon as a finger is on it. */
export const BookingButton = ({ booking, onDown, onOpen, ...props }) => (
  <Touchable
    delayPressIn={0}
    onPressIn={() => onDown(booking)}
    onPress={() => onOpen(booking)}
    {...props}
  />
);
