import { deletionForm } from '@seberang/domain/account';
import { useState } from 'react';
import { useMe } from '../../api/account';
import { useRequestDeletion, useWithdrawDeletion } from '../../api/deletion';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { useForm } from '../../hooks/useForm';

/** The customer's pending deletion `request`, if any, and the ways to send and withdraw one. */
export function useDeletion() {
  const words = useText().deletion;
  const request = useMe().data?.deletion_request;
  const write = useRequestDeletion();
  const withdrawal = useWithdrawDeletion();
  const form = useForm(deletionForm);
  const [asking, setAsking] = useState(false);
  const stopAsking = () => setAsking(false);

  return {
    request,
    form,
    write,
    withdrawal,
    asking: asking && !request,
    ask: () => form.submit(() => setAsking(true)),
    stopAsking,
    submit: form.sender(write, () => {
      stopAsking();
      form.clear();
      showToast(words.received);
    }),
    withdraw() {
      stopAsking();
      write.reset();
      withdrawal.send({ id: request.id }, { onSuccess: () => showToast(words.withdrawn) });
    },
  };
}
