import { Placeholder } from '../kit/EmptyState';
import { BackHeader, onDark } from '../kit/Header';
import { LastUpdated } from '../kit/LastUpdated';
import { RefreshButton } from '../kit/Refresh';
import { Screen } from '../kit/Screen';
import { ScrollArea } from '../kit/ScrollArea';

/** The frame that customers and staff see one booking in. `children` is called with the booking. */
export function BookingFrame({ title, resource, footer, children }) {
  const refresh = <RefreshButton resource={resource} {...onDark} />;
  return (
    <Screen
      ground="backdrop"
      header={<BackHeader dark title={title} action={refresh} />}
      footer={footer}
    >
      <ScrollArea resource={resource}>
        <LastUpdated resource={resource} />
        {resource.data ? children(resource.data) : <Placeholder resource={resource} />}
      </ScrollArea>
    </Screen>
  );
}
