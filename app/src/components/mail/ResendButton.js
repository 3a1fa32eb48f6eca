import { useCodeWait } from '../../stores/codeRequests';
import { useText } from '../../stores/language';
import { Button } from '../kit/Button';

/** "Send a new code", which counts down until one for this `purpose` can go. */
export function ResendButton({ purpose, write, onPress }) {
  const words = useText().reset;
  const seconds = useCodeWait(purpose);
  return (
    <Button
      look="plain"
      label={seconds > 0 ? words.resendIn(seconds) : words.resend}
      onPress={onPress}
      {...write.button}
      disabled={seconds > 0 || write.button.disabled}
    />
  );
}
