export const history = {
  title: 'History',
  tabs: { active: 'Active', past: 'Past' },
  search: 'Search by booking ID or plate',
  searchExample: 'Booking ID or plate',
  empty: 'No shipments yet',
  emptyBody: {
    active: 'Shipments under way are listed here.',
    past: 'Collected and cancelled shipments are listed here.',
  },
  noMatch: 'No matching shipments',
  noMatchBody: 'Check the booking ID or plate, or look in the other tab.',
};
