export const bring = {
  title: 'What to bring',
  subtitle: 'Some papers take days to get, so ask for them early.',
};
