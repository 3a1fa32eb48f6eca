export const visits = {
  dropoff: { where: 'Tempat serahan', bring: 'Perlu dibawa semasa serahan' },
  collection: { where: 'Tempat pengambilan', bring: 'Perlu dibawa semasa pengambilan' },
  papers: (items) => `Bawa: ${items.join(' · ')}`,
};
