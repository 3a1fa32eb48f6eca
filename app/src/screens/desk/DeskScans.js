import { ScanListener } from '../../components/desk/ScanListener';
import { useWide } from '../../components/kit/measures';
import { noteOpening, noteScan } from '../../stores/desk';

/**
 * Opens a scanned booking in place of the one that is open. Over any other screen it opens as a page
 * of its own, so that a form beneath keeps what was typed.
 */
export function DeskScans({ navigation }) {
  const wide = useWide();
  function open(code) {
    noteScan();
    noteOpening();
    if (navigation.getCurrentRoute().name === 'StaffUpdate') {
      navigation.setParams({ id: code });
    } else if (wide && navigation.getRootState().index === 0) {
      navigation.navigate('Queue', { open: code }, { merge: true });
    } else {
      navigation.navigate('StaffUpdate', { id: code });
    }
  }
  return <ScanListener onScan={open} />;
}
