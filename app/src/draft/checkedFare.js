// A checked fare is `{ fields, price }`: what a visitor entered in Check a fare, and the price that
// they were shown. `price` is null in one that an earlier release saved.

/** The price that was `checked`, while `fields` still have that route and class. */
export function fareCheckedFor(checked, { route_id, size_class }) {
  const same = checked?.fields.route_id === route_id && checked.fields.size_class === size_class;
  return same ? checked.price : undefined;
}
