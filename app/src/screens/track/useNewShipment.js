import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { stepsToResume } from '../../draft/steps';
import { discardDraft, editDraft, savedDraft } from '../../stores/draft';
import { takeCheckedFare } from '../../stores/fareCheck';

/** Ways into the booking steps. Nothing replaces a waiting draft, or opens it, without asking. */
export function useNewShipment() {
  const navigation = useNavigation();
  const [pending, setPending] = useState(null);

  function begin(fields) {
    setPending(null);
    if (savedDraft()) discardDraft();
    if (fields) editDraft(fields);
    navigation.navigate('Route');
  }

  function resume() {
    setPending(null);
    stepsToResume(savedDraft()).forEach((step) => navigation.navigate(step));
  }

  const start = (fields) => (savedDraft() ? setPending({ fields }) : begin(fields));

  const startFromFareCheck = useEffectEvent(() =>
    takeCheckedFare().then((fields) => fields && start(fields)),
  );
  useEffect(() => void startFromFareCheck(), []);

  return {
    start: () => start(),
    resume,
    /** While the customer is being asked, the props of the sheet that asks. */
    question: pending && {
      onResume: resume,
      onStartAfresh: () => begin(pending.fields),
      onClose: () => setPending(null),
    },
  };
}
