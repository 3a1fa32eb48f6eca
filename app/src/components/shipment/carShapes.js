// Side views facing right, in centimetres, with the road at y = 190. One scale keeps them honest
// beside each other: a 3.9 m hatchback, a 4.5 m saloon and a 4.8 m SUV.
export const ROAD = 190;

export const CAR_SHAPES = {
  small_car: {
    length: 390,
    wheel: { radius: 30, at: [66, 314] },
    body: 'M4 150 L2 118 Q2 102 12 92 L38 52 Q46 40 66 39 L186 37 Q212 37 230 49 L288 90 Q348 96 374 112 Q390 122 390 142 V156 Q390 168 378 168 H20 Q5 168 4 150Z',
    windows: 'M60 56 Q63 51 72 51 L138 50 V92 H36Z M148 50 H186 Q206 50 220 60 L265 92 H148Z',
    doors: 'M143 96 V158 M266 98 V140 M112 108 H130 M160 108 H178',
    headlamp: 'M344 108 Q372 114 381 128 Q352 128 344 108Z',
    tailLamp: 'M3 106 H24 L18 124 H2Z',
  },
  sedan: {
    length: 450,
    wheel: { radius: 31, at: [98, 362] },
    body: 'M3 148 L2 108 Q2 95 16 94 L70 89 L120 56 Q138 44 166 44 H236 Q260 44 278 55 L330 92 Q402 97 432 113 Q450 122 450 142 V156 Q450 168 438 168 H24 Q4 168 3 148Z',
    windows: 'M130 66 Q144 56 168 56 H196 V94 H90Z M206 56 H236 Q254 56 268 66 L307 94 H206Z',
    doors: 'M201 98 V158 M312 100 V142 M128 110 H146 M218 110 H236',
    headlamp: 'M400 109 Q432 115 441 129 Q410 129 400 109Z',
    tailLamp: 'M2 104 H36 L28 120 H2Z',
  },
  big_car: {
    length: 480,
    wheel: { radius: 39, at: [104, 386] },
    body: 'M3 136 L2 84 Q2 72 8 62 L28 20 Q34 8 54 8 H268 Q292 8 308 20 L360 66 L448 74 Q478 78 480 104 V142 Q480 158 464 158 H26 Q4 158 3 136Z',
    windows:
      'M46 28 Q49 21 58 21 H112 V66 H28Z M124 21 H212 V66 H124Z M222 21 H268 Q286 21 298 31 L337 66 H222Z',
    doors: 'M217 72 V148 M334 74 V126 M136 84 H156 M234 84 H254',
    headlamp: 'M432 84 L468 88 Q474 94 475 104 H444Z',
    tailLamp: 'M2 78 H26 V100 H2Z',
  },
};
