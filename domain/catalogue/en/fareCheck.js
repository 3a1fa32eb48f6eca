export const fareCheck = {
  title: 'Check a fare',
  whereTo: 'Where is it going?',
  book: 'Book this',
};
