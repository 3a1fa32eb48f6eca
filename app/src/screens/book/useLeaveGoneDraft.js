import { useEffect } from 'react';
import { isInSteps } from '../../draft/steps';
import { onDraftsChangedElsewhere, savedDraft, useConfirming } from '../../stores/draft';

/** Closes the steps of a draft that another tab has booked or discarded. */
export function useLeaveGoneDraft(navigation) {
  useEffect(
    () =>
      onDraftsChangedElsewhere(() => {
        if (isInSteps(navigation) && !savedDraft() && !useConfirming.getState()) {
          navigation.navigate('Tabs', undefined, { pop: true });
        }
      }),
    [navigation],
  );
}
