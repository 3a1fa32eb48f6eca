export const welcome = {
  title: 'Kenderaan anda,\nke seberang laut',
  body: 'Hantar kereta atau motosikal anda antara Pelabuhan Klang dengan Kota Kinabalu atau Kuching. Semak tambang dahulu, kemudian jejaki kenderaan anda sehingga diambil.',
};
