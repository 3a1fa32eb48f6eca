import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** While there is `unsaved` typing, going back sets `asking` in place of leaving. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState(null);
  const finished = useRef(false);
  usePreventRemove(unsaved, ({ data }) =>
    finished.current ? navigation.dispatch(data.action) : setAttempt(data.action),
  );
  return {
    asking: Boolean(attempt),
    stay: () => setAttempt(null),
    leave: () => navigation.dispatch(attempt),
    /** Goes back without asking, once the typing has been saved. */
    finish() {
      finished.current = true;
      navigation.goBack();
    },
  };
}
