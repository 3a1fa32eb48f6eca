import { fromSen } from '../../domain/money.js';
import { SIZE_CLASSES } from '../../domain/vehicles.js';
import { setFare } from './queries.js';

/** Made up for the trial, in ringgit: Small, Sedan, Big Car, Small Bike, Big Bike. */
const SAMPLE_FARES = {
  'KLG-BKI': [1750, 2200, 3100, 780, 1500],
  'BKI-KLG': [1650, 2050, 2900, 720, 1400],
  'KLG-KCH': [1450, 1850, 2500, 620, 1200],
  'KCH-KLG': [1350, 1700, 2350, 560, 1100],
};

export async function setSampleFares(db) {
  for (const [route_id, prices] of Object.entries(SAMPLE_FARES)) {
    for (const [index, size_class] of SIZE_CLASSES.entries()) {
      await setFare(db, { route_id, size_class, price_myr: fromSen(prices[index] * 100) });
    }
  }
}
