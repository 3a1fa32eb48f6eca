export const visits = {
  dropoff: { where: 'Where to drop off', bring: 'What to bring to drop-off' },
  collection: { where: 'Where to collect', bring: 'What to bring to collection' },
  papers: (items) => `Bring: ${items.join(' · ')}`,
};
