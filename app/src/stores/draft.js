import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shownOf, withDate } from '../draft/dropoff';
import { blankDraft, editedDraft, withVehicle } from '../draft/edit';
import { newId } from './newId';
import { savedStore } from './savedStore';
import { currentUserId, useProfile } from './session';

/**
 * Drafts by user id, so that one left by an expired session returns to its owner only. Beside what
 * draft/edit.js and draft/dropoff.js put in one, Confirm keeps:
 * - `requestId`: sent with every attempt. It is saved with the first edit, long before it is needed.
 * - `attempts`: what was sent under that id, until a booking turns up (see draft/attempts.js)
 * - `bookedAs`: the id of the booking that an attempt made, when the draft was edited since
 *
 * One that began as a visitor's checked fare has that fare as `checked`.
 */
const useDrafts = savedStore('drafts', {});

/** The user's draft or undefined, or the part of it that `select` picks. */
export function useDraft(select = (draft) => draft) {
  const userId = useProfile()?.id;
  return useDrafts(useShallow((drafts) => drafts[userId] && select(drafts[userId])));
}

/** Whether a Confirm is on its way. It outlasts Review, which the customer may leave meanwhile. */
export const useConfirming = create(() => false);

export const useHasDraft = () => Boolean(useDraft(() => true));

/** The fields being edited, or the part of them that `select` picks. Blank until the first edit. */
export function useDraftFields(select = (fields) => fields) {
  const userId = useProfile()?.id;
  return useDrafts(useShallow((drafts) => select((drafts[userId] ?? blankDraft()).fields)));
}

export const savedDraft = (userId = currentUserId()) => useDrafts.getState()[userId];

/** Resolves once the draft is in storage, or has been refused there. */
export const saveDraft = (userId, draft) => useDrafts.setState({ [userId]: draft });

const newDraft = () => ({ ...blankDraft(), requestId: newId() });
const changeDraft = (change) => void saveDraft(currentUserId(), change(savedDraft() ?? newDraft()));

export const editDraft = (edit) => changeDraft((draft) => editedDraft(draft, edit));
export const fillVehicle = (vehicle) => changeDraft((draft) => withVehicle(draft, vehicle));
export const enterDate = (date) => changeDraft((draft) => withDate(draft, date, false));
export const suggestDate = (date) => changeDraft((draft) => withDate(draft, date, true));

/** Notes that the customer went on with the draft's trip while `sailing` was shown for it. */
export const noteShown = (sailing) =>
  changeDraft((draft) => ({ ...draft, shown: shownOf(draft.fields, sailing) }));

/** Replaces any draft with a new one that holds `fields`. */
export const startDraft = (fields, checked) =>
  saveDraft(currentUserId(), { ...editedDraft(newDraft(), fields), checked });

export const discardDraft = (userId = currentUserId()) => saveDraft(userId, undefined);

export const onDraftsChangedElsewhere = useDrafts.persist.onFinishHydration;

/** With nobody signed in, any draft is one that an expired session left. */
export const useHasAnyDraft = () => useDrafts((drafts) => Object.values(drafts).some(Boolean));
export const discardAllDrafts = () => useDrafts.setState({}, true);
export const draftOwners = () => Object.keys(useDrafts.getState()).filter((id) => savedDraft(id));
