export const shape = {
  unknown: 'Model ini tiada dalam senarai kami. Jawapan anda menentukan kelas dan tambangnya.',
  asked: 'Jawapan anda menentukan kelas dan tambangnya.',
  listedAfterAll: (name) => `Sebenarnya, modelnya ${name}`,
  change: 'Ketik untuk menukar jawapan anda.',
  question: { car: 'Apakah bentuk kereta anda?', motorcycle: 'Berapakah kapasiti enjinnya?' },
  answers: {
    hatchback: 'Hatchback sehingga 4.2\u00a0m',
    long_hatchback: 'Hatchback lebih panjang',
    saloon: 'Sedan atau station wagon',
    suv: 'SUV',
    mpv: 'MPV atau van',
    pickup: 'Pikap',
    small_bike: 'Sehingga 250 cc',
    big_bike: 'Melebihi 250 cc',
  },
};
