import { useEffect } from 'react';
import { STEPS } from '../../draft/steps';
import { onDraftsChangedElsewhere, savedDraft } from '../../stores/draft';
import { useConfirming } from './useConfirm';

/** Closes the steps of a draft that another tab has booked or discarded. */
export function useLeaveGoneDraft(navigation) {
  useEffect(
    () =>
      onDraftsChangedElsewhere(() => {
        const inSteps = navigation.getRootState().routes.some(({ name }) => STEPS.includes(name));
        if (inSteps && !savedDraft() && !useConfirming.getState()) {
          navigation.navigate('Tabs', undefined, { pop: true });
        }
      }),
    [navigation],
  );
}
