import { colours } from '../../styles/theme';
import { Button } from './Button';
import { WriteError } from './Banner';
import { OfflineBanner } from './OfflineBanner';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * Asks before something that cannot be undone. `confirm` and `keep` label its buttons, and `look`
 * is the first one's. `write` is the call that it confirms; while that is sent, there is no way out.
 * `enterConfirms` gives the keyboard's focus to the confirming button, for a step taken all day.
 */
export const ConfirmSheet = ({
  title,
  body,
  confirm,
  keep,
  look = 'danger',
  write,
  enterConfirms,
  onConfirm,
  onClose,
  children,
}) => (
  <Sheet title={title} busy={write?.button.busy} onClose={onClose}>
    <Text colour={colours.label}>{body}</Text>
    {children}
    {write && <OfflineBanner />}
    <WriteError error={write?.error} />
    <Button
      look={look}
      label={confirm}
      autoFocus={enterConfirms}
      onPress={onConfirm}
      {...write?.button}
    />
    <Button look="plain" label={keep} disabled={write?.button.busy} onPress={onClose} />
  </Sheet>
);
