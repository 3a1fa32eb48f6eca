import { savedStore } from './savedStore';
import { useSession } from './session';

const NONE = { fields: null, price: null };

/** What a visitor chose to book from Check a fare, until it becomes a draft or they remove it. */
const useStore = savedStore('fareCheck', NONE);

const ifAny = (checked) => (checked.fields ? checked : undefined);

export const useCheckedFare = () => useStore(ifAny);
export const checkedFare = () => ifAny(useStore.getState());
export const keepCheckedFare = (fields, price) => useStore.setState({ fields, price });
export const forgetCheckedFare = () => useStore.setState(NONE);

// Whoever signed in has made it theirs, so it leaves with them.
useSession.subscribe(({ profile }, before) => {
  if (before.profile && !profile && checkedFare()) forgetCheckedFare();
});
