// A draft's date is `dateSuggested` until the customer enters one. The Route step keeps a suggested
// date off its port's closed days, and leaves an entered one alone.
//
// A draft's `shown` is `{ route_id, dropoff_date, arrives_on }`: the arrival that the customer last
// went on from, by Continue or Confirm, and the trip that it was for.

export const withDate = (draft, dropoff_date, dateSuggested) => ({
  ...draft,
  fields: { ...draft.fields, dropoff_date },
  dateSuggested,
});

export const shownOf = ({ route_id, dropoff_date }, sailing) => ({
  route_id,
  dropoff_date,
  arrives_on: sailing?.arrives_on,
});

/** The arrival that was `shown`, if that was for this route and date. */
export function arrivalShownFor(shown, { route_id, dropoff_date }) {
  const same = shown?.route_id === route_id && shown.dropoff_date === dropoff_date;
  return same ? shown.arrives_on : undefined;
}
