/** What the rules in domain/ say when they refuse something, by code. */
export const rules = {
  tooLong: ({ most, length }) => `Use at most ${most} characters (this has ${length})`,

  nameTooShort: ({ least }) => `Enter your full name, at least ${least} characters`,
  nameNeedsLetter: 'A name needs at least one letter',
  email: 'Enter an e-mail address like name@example.com',
  passwordMissing: 'Enter your password',
  passwordTooShort: ({ least }) => `Use at least ${least} characters`,
  phoneMissing: 'Enter your mobile number',
  phone: 'Enter a Malaysian mobile number, like 012-345 6789',
  phoneCharacters: 'Enter one mobile number, using digits only',
  resetCode: ({ length }) => `Enter the ${length}-digit code from the e-mail`,

  plateMissing: 'Enter the registration plate',
  plateCharacters: 'A plate takes only the letters A–Z and digits',
  plateLength: ({ least, most }) => `A plate takes ${least} to ${most} letters and digits`,
  plateTooLong: ({ least, most }) =>
    `A plate takes ${least} to ${most} letters and digits. Shorten it, and give the full plate in the note`,
  makeMissing: 'Enter the make',
  modelMissing: 'Enter the model',
  colourMissing: 'Enter the colour',
  vehicleType: 'Choose Car or Motorcycle',
  sizeClass: 'Choose a size class',
  sizeClassForType: 'Choose a size class that matches the vehicle type',

  route: 'Choose a route',
  routeUnavailable: 'That route is no longer available. Choose another.',
  date: 'Choose a drop-off date',
  dateTooEarly: 'The drop-off date must be tomorrow or later',
  dateTooLate: ({ days }) => `The drop-off date must be within ${days} days`,
  price: 'Enter a price in ringgit above zero, like 1850 or RM1,850.50',
  noFare: 'This route is not available for this vehicle',
  duplicatePlate: 'This vehicle already has an active shipment',

  collectorName: "Enter the collector's full name",
  collectorPhone: "Enter the collector's mobile number",
  noteMissing: 'Enter a note',

  sailing: 'Choose a sailing',
  vesselMissing: "Enter the ship's name",
  sailingDate: 'Choose a date',
  sailingDateTooFar: 'That date is too far from today. Check the year',
  arrivalBeforeDeparture: 'The arrival cannot be before the departure',

  nextState: 'Choose the next state',
};
