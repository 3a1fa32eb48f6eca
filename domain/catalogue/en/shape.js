export const shape = {
  unknown: "We don't know this model. Your answer gives its class and fare.",
  asked: 'Your answer gives its class and fare.',
  listedAfterAll: (name) => `It is the ${name} after all`,
  change: 'Tap it to change your answer.',
  question: { car: 'Which shape is your car?', motorcycle: 'How big is its engine?' },
  answers: {
    hatchback: 'Hatchback up to 4.2\u00a0m',
    long_hatchback: 'Longer hatchback',
    saloon: 'Sedan or station wagon',
    suv: 'SUV',
    mpv: 'MPV or van',
    pickup: 'Pickup',
    small_bike: 'Up to 250 cc',
    big_bike: 'Above 250 cc',
  },
};
