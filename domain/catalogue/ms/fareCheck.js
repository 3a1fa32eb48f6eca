export const fareCheck = {
  title: 'Semak tambang',
  whereTo: 'Hendak dihantar ke mana?',
  book: 'Tempah sekarang',
};
