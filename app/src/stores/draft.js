import { useShallow } from 'zustand/react/shallow';
import { blankDraft, editedDraft } from '../draft/edit';
import { newId } from './newId';
import { savedStore } from './savedStore';
import { currentUserId, useProfile } from './session';

/**
 * Drafts by user id, so that one left by an expired session returns to its owner only. Beside what
 * draft/edit.js puts in one, Confirm keeps:
 * - `requestId`: sent with every attempt. It is saved with the first edit, long before it is needed.
 * - `sentPrice`: the price in an attempt whose outcome is not known yet
 * - `missed`: whether the last attempt turned out not to have reached the server
 * - `bookedAs`: the id of the booking that an attempt made, when the draft was edited since
 */
const useDrafts = savedStore('drafts', {});

/** The user's draft or undefined, or the part of it that `select` picks. */
export function useDraft(select = (draft) => draft) {
  const userId = useProfile()?.id;
  return useDrafts(useShallow((drafts) => drafts[userId] && select(drafts[userId])));
}

export const useHasDraft = () => Boolean(useDraft(() => true));

/** The fields being edited, or the part of them that `select` picks. Blank until the first edit. */
export const useDraftFields = (select = (fields) => fields) =>
  useDraft((draft) => select(draft.fields)) ?? select(blankDraft().fields);

export const savedDraft = (userId = currentUserId()) => useDrafts.getState()[userId];

/** Resolves once the draft is in storage, or has been refused there. */
export const saveDraft = (userId, draft) => useDrafts.setState({ [userId]: draft });

export function editDraft(edit) {
  const draft = savedDraft() ?? { ...blankDraft(), requestId: newId() };
  saveDraft(currentUserId(), editedDraft(draft, edit));
}

export const discardDraft = (userId = currentUserId()) => saveDraft(userId, undefined);

export const onDraftsChangedElsewhere = useDrafts.persist.onFinishHydration;

/** With nobody signed in, any draft is one that an expired session left. */
export const useHasAnyDraft = () => useDrafts((drafts) => Object.values(drafts).some(Boolean));
export const discardAllDrafts = () => useDrafts.setState({}, true);
