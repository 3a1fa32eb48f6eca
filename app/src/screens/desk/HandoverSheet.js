import { View } from 'react-native';
import { useText } from '../../stores/language';
import { Button } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Hint } from '../../components/kit/Text';
import { hasFinePointer } from './pointer';

/**
 * A ConfirmSheet for a vehicle that its owner or their representative may take. Either answer is one
 * tap or one key, and goes to `onConfirm` as 'customer' or 'collector'.
 */
export function HandoverSheet({ booking, onConfirm, children, ...props }) {
  const words = useText().staffUpdate.handover;
  const { enterConfirms, write } = props;
  function onKeyDownCapture(event) {
    if (!enterConfirms || event.key !== 'Enter' || !event.shiftKey) return;
    event.preventDefault();
    event.stopPropagation();
    onConfirm('customer');
  }
  return (
    <View onKeyDownCapture={onKeyDownCapture}>
      <ConfirmSheet
        {...props}
        confirm={words.toRepresentative(booking.collector_name)}
        onConfirm={() => onConfirm('collector')}
      >
        {children}
        {enterConfirms && hasFinePointer() && <Hint>{words.keys}</Hint>}
        <Button
          look="secondary"
          label={words.toOwner}
          disabled={write.pending || write.button.disabled}
          onPress={() => onConfirm('customer')}
        />
      </ConfirmSheet>
    </View>
  );
}
