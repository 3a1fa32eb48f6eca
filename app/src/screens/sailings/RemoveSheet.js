import { useNavigation } from '@react-navigation/native';
import { NOTE_LIMIT, statusNoteForm } from '@seberang/domain/booking';
import { useReach } from '../../api/sailingDesk';
import { useForm } from '../../hooks/useForm';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { SheetInput } from '../../components/kit/SheetLayer';
import { TextField } from '../../components/kit/TextField';
import { holding } from './holding';
import { Reach } from './Reach';

/** Asks before `write` removes a sailing, and says whom that reaches. */
export function RemoveSheet({ sailing, write, onClose }) {
  const text = useText();
  const words = text.sailings;
  const navigation = useNavigation();
  const form = useForm(statusNoteForm);
  const reach = useReach({ id: sailing.id, remove: true });

  function onSent() {
    showToast(words.removed(sailing.vessel));
    if (navigation.isFocused()) navigation.goBack();
  }
  const toBody = ({ note }) => ({ note, revision: sailing.revision });

  return (
    <ConfirmSheet
      title={words.removeTitle(sailing.vessel)}
      body={words.removeBody(sailing)}
      confirm={words.confirmRemove}
      keep={words.keep}
      write={holding(write, reach.counting)}
      onConfirm={form.sender(write, onSent, { toBody })}
      onClose={onClose}
    >
      <Reach reach={reach} />
      <TextField
        {...form.field('note')}
        as={SheetInput}
        label={text.labels.optionalReason}
        hint={words.noteHint}
        limit={NOTE_LIMIT}
      />
    </ConfirmSheet>
  );
}
