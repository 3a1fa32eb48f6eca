import { Touchable } from '../kit/Touchable';

/** A list's card or row for a `booking`. `onDown` and `onOpen` are called with it. */
export const BookingButton = ({ booking, onDown, onOpen, ...props }) => (
  <Touchable onDown={() => onDown(booking)} onPress={() => onOpen(booking)} {...props} />
);
