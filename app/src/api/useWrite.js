import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useOffline } from '../stores/connection';

/**
 * A call that changes something. `send(input, { onSuccess, onError })` ignores a second press while
 * one is under way, even within the same frame. Its callbacks don't run once the screen has gone.
 */
export function useWrite(mutationFn) {
  const underWay = useRef(false);
  const offline = useOffline();
  const mutation = useMutation({
    mutationFn,
    onSettled: () => {
      underWay.current = false;
    },
  });
  return {
    send(input, callbacks) {
      if (underWay.current || offline) return;
      underWay.current = true;
      mutation.mutate(input, callbacks);
    },
    error: mutation.error,
    done: mutation.isSuccess,
    reset: mutation.reset,
    /** Props for the button that sends it. */
    button: { busy: mutation.isPending, disabled: offline },
  };
}
