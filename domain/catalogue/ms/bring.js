export const bring = {
  title: 'Apa yang perlu dibawa',
  subtitle:
    'Sesetengah dokumen mengambil masa beberapa hari untuk diperoleh, jadi mohon lebih awal.',
};
