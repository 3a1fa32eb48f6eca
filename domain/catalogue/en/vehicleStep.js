export const vehicleStep = {
  earlier: 'Ship one again',
  plate: 'Registration plate',
  plateExample: 'e.g. ABC 1234',
  examples: {
    car: { make: 'e.g. Perodua', model: 'e.g. Myvi' },
    motorcycle: { make: 'e.g. Yamaha', model: 'e.g. Y15ZR' },
  },
  suggestions: 'Suggested vehicles',
  notListed: "Mine isn't listed",
  otherColour: 'Tap one below, or type it',
  commonColours: 'Common colours',
  noteExample: 'Anything the port should know',
  viewBooking: (code) => `View ${code}`,
  next: 'Review booking',
};
