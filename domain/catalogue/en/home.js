export const home = {
  greeting: (name) => `Hello, ${name}`,
  newShipment: 'New shipment',
  active: 'Active shipments',
  empty: 'No active shipments',
  emptyBody:
    'Tap New shipment to book your car or motorcycle. You see the fare before you confirm.',
};
