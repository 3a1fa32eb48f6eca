import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { stepsToResume } from '../../draft/steps';
import { discardDraft, savedDraft, startDraft } from '../../stores/draft';
import { checkedFare, forgetCheckedFare } from '../../stores/fareCheck';

function open(navigation, fields, checked) {
  if (fields) startDraft(fields, checked);
  else if (savedDraft()) discardDraft();
  if (checked) forgetCheckedFare();
  navigation.navigate('Route');
}

/** Ways into the booking steps. Nothing replaces a waiting draft, or opens it, without asking. */
export function useNewShipment() {
  const navigation = useNavigation();
  const onHome = useRoute().name === 'Home';
  // A fare that was checked before signing in is taken up as soon as Home opens.
  const [arrival] = useState(() => onHome && checkedFare());
  const [pending, setPending] = useState(() =>
    arrival && savedDraft() ? { fields: arrival.fields, checked: arrival } : null,
  );

  function begin({ fields, checked }) {
    setPending(null);
    open(navigation, fields, checked);
  }

  function resume() {
    setPending(null);
    stepsToResume(savedDraft()).forEach((step) => navigation.navigate(step));
  }

  /** Starts a draft that holds `fields`, or else the checked fare if one is waiting. */
  function start(fields) {
    const checked = fields ? undefined : checkedFare();
    const wanted = { fields: fields ?? checked?.fields, checked };
    if (savedDraft()) setPending(wanted);
    else begin(wanted);
  }

  useEffect(() => {
    if (arrival && !savedDraft()) open(navigation, arrival.fields, arrival);
  }, [navigation, arrival]);

  return {
    start,
    resume,
    /** While the customer is being asked, the props of the sheet that asks. */
    question: pending && {
      checked: pending.checked,
      onResume() {
        if (pending.checked) forgetCheckedFare();
        resume();
      },
      onStartAfresh: () => begin(pending),
      onClose: () => setPending(null),
    },
  };
}
