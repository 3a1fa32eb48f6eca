import { query } from '../db/query.js';

const samplePort = (town, phone) => ({
  terminal: `Sample terminal, ${town}`,
  address: `1 Sample Road, ${town}`,
  hours: 'Mon to Fri, 9 am to 4 pm (sample)',
  closed: ['Sat', 'Sun'],
  phone,
});

/** Made up for the trial. */
export const SAMPLE_OPERATOR = {
  name: 'Sample Shipping Sdn Bhd',
  phone: '03-0000 0000',
  email: 'desk@example.com',
  ports: {
    KLG: samplePort('Port Klang', '03-0000 0001'),
    BKI: samplePort('Kota Kinabalu', '088-000 002'),
    KCH: samplePort('Kuching', '082-000 003'),
  },
  dropoff: {
    en: [
      'Your MyKad',
      'The registration certificate (geran)',
      "The bank's release letter if the vehicle is under a loan",
    ],
    ms: [
      'MyKad anda',
      'Geran kenderaan',
      'Surat kebenaran bank jika kenderaan masih dalam pinjaman',
    ],
  },
  collection: {
    en: ['The MyKad of the person collecting', 'The booking ID'],
    ms: ['MyKad orang yang mengambil kenderaan', 'ID tempahan'],
  },
};

/** Only where no file has been loaded, so that the trial's own changes last. */
export const setSampleOperator = query((qb) =>
  qb
    .insertInto('operator')
    .values({ id: 1, details: JSON.stringify(SAMPLE_OPERATOR) })
    .onConflict((conflict) => conflict.doNothing()),
);
