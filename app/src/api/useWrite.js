import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useOffline } from '../stores/connection';
import { currentText } from '../stores/language';
import { newId } from '../stores/newId';
import { currentUserId } from '../stores/session';
import { showToast } from '../stores/toast';
import { ApiError } from './ApiError';
import { askUntilAnswered } from './askUntilAnswered';
import { call } from './client';

/** If the write has not happened, this also closes its id, so that it cannot happen later. */
const settleById = ({ request_id }) => call('post', `/requests/${request_id}/settle`, { body: {} });

/**
 * The one way to change something on the server. A write is declared as:
 *
 * - `request(body)`, which makes the call. `body` is what was sent, plus a `request_id`.
 * - `store(cache, answer, body)`, which puts the answer on the device. After a lost reply the
 *   answer is as of now, and null if its record has gone since.
 * - `storeFailure(cache, error, body)`, for a failure that shows a copy to be out of date.
 * - `subject(body, text)`, which names it in the "Not saved" toast.
 *
 * `send(body, { onSuccess, onError })` does nothing until the attempt before it has ended, so a
 * write never doubles. Its callbacks don't run once the screen has gone. Only an `onError` can put
 * a refusal beside its fields, so without one `WriteError` shows it. An `onDone` runs after a
 * success even if the screen has gone.
 */
export function useWrite(declared) {
  const write = useWriteWithoutId({ ...declared, settle: settleById });
  const send = (body, callbacks) => write.send({ ...body, request_id: newId() }, callbacks);
  return { ...write, send };
}

/**
 * For a write that the server keeps no request id for. `settle(body)` finds out how an unanswered
 * attempt ended, as `{ done, answer }`. Without one, the user is asked to try again, which suits
 * only a write that is safe to repeat.
 */
export function useWriteWithoutId(declared) {
  const cache = useQueryClient();
  const [state, setState] = useState({});
  // The state would be too late for a second press within the same frame.
  const underWay = useRef(false);
  const mounted = useIsMounted();
  const offline = useOffline();

  async function send(body, { onSuccess, onError, onDone } = {}) {
    if (underWay.current || offline) return;
    underWay.current = true;
    const userId = currentUserId();
    setState({ outcome: 'sending', pending: true });
    const onDoubt = () =>
      setState({ outcome: 'unknown', pending: true, error: new ApiError('unknown') });
    const { outcome, answer, error } = await attempt(cache, declared, body, onDoubt).finally(
      () => (underWay.current = false),
    );

    if (error && !onError) error.fields = undefined;
    setState({ outcome, error });
    const mayGoUnseen = outcome === 'refused' && (error.kind === 'unsaved' || !mounted.current);
    if (mayGoUnseen && declared.subject && userId === currentUserId()) {
      const text = currentText();
      showToast(text.failure.notSaved(declared.subject(body, text)), 'danger');
    }
    if (outcome === 'done' && userId === currentUserId()) onDone?.();
    if (mounted.current) error ? onError?.(error) : onSuccess?.(answer);
  }

  const busy = state.outcome === 'sending';
  return {
    send,
    /** Undefined at first, then 'sending', and then 'done', 'refused' or 'unknown'. */
    outcome: state.outcome,
    /** Whether it is being sent, or the server is being asked what became of it. */
    pending: Boolean(state.pending),
    error: state.error,
    reset: () => setState((now) => (now.pending ? now : {})),
    /** Props for the button that sends it. */
    button: { busy, disabled: offline || Boolean(state.pending && !busy) },
  };
}

/** Sends a write once, and resolves with its `outcome` and its `answer` or `error`. */
async function attempt(cache, { request, store, storeFailure, settle }, body, onDoubt) {
  let answer;
  try {
    answer = await request(body);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await storeFailure?.(cache, error, body);
    if (!error.leavesDoubt) return { outcome: 'refused', error };
    if (!settle) return { outcome: 'unknown', error };

    onDoubt();
    const asked = await askUntilAnswered(() => settle(body));
    if (!asked) return { outcome: 'unknown', error };
    if (!asked.reply.done) return { outcome: 'refused', error: new ApiError('unsaved') };
    answer = asked.reply.answer;
  }
  await store?.(cache, answer, body);
  return { outcome: 'done', answer };
}

function useIsMounted() {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return mounted;
}
