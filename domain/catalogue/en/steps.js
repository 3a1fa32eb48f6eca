export const steps = {
  title: 'New shipment',
  names: { Route: 'Route', Vehicle: 'Vehicle', Review: 'Review' },
  position: (number, count, name) => `Step ${number} of ${count}: ${name}`,
  next: 'Continue',
};
