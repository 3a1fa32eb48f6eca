import { useState } from 'react';
import { useCompleteDeletion, useDeletionRequests } from '../../api/deletion';
import { DeletionCard } from './DeletionCard';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { List } from '../../components/kit/List';
import { ListScreen } from '../../components/kit/ListScreen';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';

export function StaffDeletionsScreen() {
  const text = useText();
  const requests = useDeletionRequests();
  const write = useCompleteDeletion();
  const [chosen, setChosen] = useState(null);
  const words = text.deletions;

  function choose(request) {
    write.reset();
    setChosen(request);
  }
  function onSuccess(completed) {
    const name = chosen.customer.full_name;
    setChosen(null);
    if (completed) showToast(words.deleted(name));
    else showToast(words.withdrawn(name), 'danger');
  }

  return (
    <ListScreen title={words.title} resource={requests}>
      <List
        resource={requests}
        empty={{ icon: 'account-check-outline', title: words.empty, body: words.emptyBody }}
        renderItem={({ item }) => (
          <DeletionCard
            request={item}
            disabled={write.button.disabled}
            onComplete={() => choose(item)}
          />
        )}
      />
      {chosen && (
        <ConfirmSheet
          title={words.confirmTitle}
          body={words.confirmBody(chosen.customer.full_name)}
          confirm={words.confirm}
          keep={words.keep}
          write={write}
          onConfirm={() => write.send(chosen, { onSuccess })}
          onClose={() => setChosen(null)}
        />
      )}
    </ListScreen>
  );
}
