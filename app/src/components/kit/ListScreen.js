import { TitleHeader } from './Header';
import { RefreshButton } from './Refresh';
import { Screen } from './Screen';

/** The frame of a tab that lists a resource. */
export const ListScreen = ({ title, resource, children }) => (
  <Screen
    inTabs
    header={<TitleHeader title={title} action={<RefreshButton resource={resource} />} />}
  >
    {children}
  </Screen>
);
