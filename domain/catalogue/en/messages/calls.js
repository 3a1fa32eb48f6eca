export const inMinutes = (minutes) => (minutes > 1 ? `${minutes} minutes` : 'a minute');

export const calls = {
  tooLong: ({ most, length }) => `Use at most ${most} characters (this has ${length})`,
  unreachable: "We couldn't reach Seberang. Check your connection and try again.",
  broken: 'Something went wrong on our side. Please try again.',
  unknown: "We didn't get an answer, and will check whether it was saved. You need not repeat it.",
  unsaved: 'Not saved. Please try again.',
  asWorded: ({ words }) => words,
  abandoned: 'This request was given up, and nothing was saved. Please try again',
  notHttp: 'The request is not valid HTTP',
  tooSlow: 'The request took too long to send',
  headersTooLarge: 'The address or headers are too long',
  bodyTooLarge: ({ kilobytes }) => `That is too much to send at once: the limit is ${kilobytes} KB`,
  notJson: 'Send the details as JSON, with the type application/json',
  notJsonObject: 'Send the details as a JSON object',
  fieldMissing: 'This field is required',
  notText: 'Send this once, as text',
  notFlag: 'Send true or false',
  notUuid: 'Send a UUID',
  notAChoice: ({ choices }) => `Use one of: ${choices.join(', ')}`,
  wrongShape: 'This field does not take that kind of value',
  severalFields: 'Some details need correcting',
  addressNotFound: 'That address was not found',
  recordNotFound: 'That record was not found',
  tooManyRequests: ({ minutes }) =>
    `Too many requests from your network. Try again in ${inMinutes(minutes)}`,
  tooManyFromDevice: ({ minutes }) =>
    `Too many requests from this device. Try again in ${inMinutes(minutes)}`,
  busy: 'Many people are signing in just now. Try again shortly',
  internal: 'Something went wrong on our side. Please try again',
  unavailable: 'The service is unavailable just now. Try again shortly',
};
