import { TitleHeader } from './Header';
import { RefreshButton } from './Refresh';
import { Screen } from './Screen';

/** The frame of a tab that lists a resource. Other props go to its `Screen`. */
export const ListScreen = ({ title, resource, children, ...screen }) => (
  <Screen
    inTabs
    header={<TitleHeader title={title} action={<RefreshButton resource={resource} />} />}
    {...screen}
  >
    {children}
  </Screen>
);
