/** Size classes by vehicle type, smallest first. */
export const CLASSES_BY_TYPE = {
  car: ['small_car', 'sedan', 'big_car'],
  motorcycle: ['small_bike', 'big_bike'],
};

export const VEHICLE_TYPES = Object.keys(CLASSES_BY_TYPE);
export const SIZE_CLASSES = Object.values(CLASSES_BY_TYPE).flat();

export const classFitsType = (sizeClass, vehicleType) =>
  VEHICLE_TYPES.includes(vehicleType) && CLASSES_BY_TYPE[vehicleType].includes(sizeClass);

/** A hatchback or a short coupe is up to about 4.2 m long. Convertibles count as coupes. */
const CLASS_BY_BODY = {
  hatchback: 'small_car',
  short_coupe: 'small_car',
  long_hatchback: 'sedan',
  coupe: 'sedan',
  saloon: 'sedan',
  wagon: 'sedan',
  suv: 'big_car',
  mpv: 'big_car',
  pickup: 'big_car',
  van: 'big_car',
};

export const classOfBody = (body) => CLASS_BY_BODY[body];

const SMALL_BIKE_MOST_CC = 250;
export const classOfCapacity = (cc) => (cc <= SMALL_BIKE_MOST_CC ? 'small_bike' : 'big_bike');
