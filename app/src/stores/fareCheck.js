import { savedStore } from './savedStore';

/** What a visitor chose to book from Check a fare, while they sign up or sign in. */
const useCheckedFare = savedStore('fareCheck', { fields: null });

export const keepCheckedFare = (fields) => useCheckedFare.setState({ fields });

/** Resolves with the visitor's choice, or null, and forgets it. */
export async function takeCheckedFare() {
  const { fields } = useCheckedFare.getState();
  if (fields) await keepCheckedFare(null);
  return fields;
}
