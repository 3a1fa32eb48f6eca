export const steps = {
  title: 'Penghantaran baharu',
  names: { Route: 'Laluan', Vehicle: 'Kenderaan', Review: 'Semak' },
  position: (number, count, name) => `Langkah ${number} daripada ${count}: ${name}`,
  next: 'Teruskan',
};
