/** Size classes by vehicle type, smallest first. */
export const CLASSES_BY_TYPE = {
  car: ['small_car', 'sedan', 'big_car'],
  motorcycle: ['small_bike', 'big_bike'],
};

export const VEHICLE_TYPES = Object.keys(CLASSES_BY_TYPE);
export const SIZE_CLASSES = Object.values(CLASSES_BY_TYPE).flat();

export const classFitsType = (sizeClass, vehicleType) =>
  VEHICLE_TYPES.includes(vehicleType) && CLASSES_BY_TYPE[vehicleType].includes(sizeClass);
