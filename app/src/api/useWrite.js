import { useEffect, useRef, useState } from 'react';
import { useOffline } from '../stores/connection';
import { currentText } from '../stores/language';
import { currentUserId } from '../stores/session';
import { showToast } from '../stores/toast';
import { ApiError } from './ApiError';
import { attempt, settle } from './write';

function useIsMounted() {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return mounted;
}

/**
 * The one way to change something on the server. `perform(input)` makes the call.
 *
 * - `check(input)` only reads. When no answer came, it is asked as soon as the server is back, and
 *   resolves with the result if the write did happen. Without it, the user is asked to try again,
 *   which suits only a write that is safe to repeat.
 * - `subject(input, text)` names the write in the "Not saved" toast, for a failure that is learnt
 *   late or after its screen has gone.
 *
 * `send(input, { onSuccess, onError })` ignores a second press while one is under way, even within
 * the same frame. Its callbacks don't run once the screen has gone. Only an `onError` can put a
 * refusal beside its fields, so without one `WriteError` shows it.
 */
export function useWrite(perform, { check, subject } = {}) {
  const [state, setState] = useState({});
  const sending = useRef(false);
  const unsettled = useRef(null);
  const mounted = useIsMounted();
  const offline = useOffline();

  async function attemptOnce(input) {
    sending.current = true;
    setState({ outcome: 'sending' });
    const inDoubt = unsettled.current;
    unsettled.current = null;
    const ending = await attempt(() => perform(input)).finally(() => (sending.current = false));
    // A repeat can be refused just because the attempt before it went through.
    if (inDoubt && ending.outcome === 'refused') {
      const earlier = await attempt(() => check(input));
      if (earlier.result) return earlier;
    }
    return ending;
  }

  function findOut(input) {
    const doubt = (unsettled.current = {});
    setState({ outcome: 'unknown', error: new ApiError('unknown') });
    const wanted = () => unsettled.current === doubt;
    return settle(() => check(input), wanted).then((ending) => {
      if (!wanted()) return undefined;
      unsettled.current = null;
      return ending;
    });
  }

  async function send(input, { onSuccess, onError } = {}) {
    if (sending.current || offline) return;
    const userId = currentUserId();
    let ending = await attemptOnce(input);
    const late = ending.outcome === 'unknown' && Boolean(check);
    if (late) ending = await findOut(input);
    if (!ending) return;

    const { error, result } = ending;
    if (error && !onError) error.fields = undefined;
    setState(ending);
    const notSaved = ending.outcome === 'refused';
    if (notSaved && subject && (late || !mounted.current) && userId === currentUserId()) {
      const text = currentText();
      showToast(text.failure.notSaved(subject(input, text)), 'danger');
    }
    if (mounted.current) error ? onError?.(error) : onSuccess?.(result);
  }

  return {
    send,
    /** Undefined at first, then 'sending', and then 'done', 'refused' or 'unknown'. */
    outcome: state.outcome,
    error: state.error,
    reset: () => setState((now) => (now.outcome === 'sending' ? now : {})),
    /** Props for the button that sends it. */
    button: { busy: state.outcome === 'sending', disabled: offline },
  };
}
