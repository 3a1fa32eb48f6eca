import { checkEmail } from '@seberang/domain/account';
import { POPULAR_TLDS, run } from '@zootools/email-spell-checker';

// The library's own lists would turn um.edu.my into um.edu, and nike.com into live.com.
const PROVIDERS = ['gmail', 'yahoo', 'hotmail', 'outlook', 'icloud'];
const LOOKALIKES = ['ymail', 'email', 'mail', 'foxmail', 'gmx', 'cloud'];
const ONLY_DOT_COM = ['gmail', 'icloud'];
const USUAL_ENDINGS = ['com', 'com.my'];
const COUNTRY_ENDING = /^((ac|co|com|edu|gov|mil|net|or|org)\.)?[a-z]{2}$/;
const OTHER_ENDINGS = [...POPULAR_TLDS, 'coop'];
// These are countries' too, but not after a provider's name.
const CUT_SHORT = ['co', 'cm', 'om'];

/** The name among `names` that `typed` is a slip or two away from, or else `typed`. */
function nearest(typed, names) {
  const only = { domains: names, secondLevelDomains: [], topLevelDomains: [] };
  return run({ email: `name@${typed}`, ...only })?.domain ?? typed;
}

const isReal = (ending) => COUNTRY_ENDING.test(ending) || OTHER_ENDINGS.includes(ending);

const takesDotCom = (name, ending) =>
  ONLY_DOT_COM.includes(name) || (PROVIDERS.includes(name) && CUT_SHORT.includes(ending));

/** The address that was probably meant, or undefined if `typed` looks right. */
export function usualSpelling(typed) {
  const email = checkEmail(typed).value;
  if (!email) return undefined;
  const [, mailbox, typedName, typedEnding] = /^(.*)@([^.]*)\.(.*)$/.exec(email);
  const ending = isReal(typedEnding) ? typedEnding : nearest(typedEnding, USUAL_ENDINGS);
  // The name is then only a department's, as in gmail.uni.edu.my.
  if (ending.includes('.') && !isReal(ending)) return undefined;
  const name = LOOKALIKES.includes(typedName) ? typedName : nearest(typedName, PROVIDERS);
  const usual = `${mailbox}@${name}.${takesDotCom(name, ending) ? 'com' : ending}`;
  return usual === email ? undefined : usual;
}
