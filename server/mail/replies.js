// RFC 5321 says by a reply's first digit whether trying again can help, but not whom a refusal is
// about. Providers refuse a whole account, or report its quota, at any step and with either digit.
// So RFC 3463's status (5.1.1) and the reply's words are read too.

/** Closing down, and the sign-in's codes from RFC 4954. */
const SERVICE_CODES = [421, 432, 454, 530, 534, 535, 538];

const ABOUT_US =
  /^\d+[ -][45]\.1\.[78]\b|sender|sendas|client host|authenticat|relay(ing)? (access )?(denied|not)|(unable|not \w+) to relay|not verified/i;
const ABOUT_THE_MAILBOX =
  /^\d+[ -][45]\.(1\.\d+|2\.[123])\b|(mail|in)box (is )?(full|quota|size)|(user|recipient|mailbox) (is )?over quota/i;
const A_QUOTA =
  /^\d+[ -][45]\.(4\.5|3\.[12])\b|quota|throttl|rate.?limit|(sending|daily|hourly|message|relay) (rate|limit)|limit (exceeded|reached)|too (many|much) (e-?)?(mail|message|connection)|per (hour|day)|sending activity|account (is |has been )?(suspended|disabled|blocked)/i;

/** Until it has been given the address, a mail server cannot object to one mail in particular. */
export const cameAfterAddress = ({ command }) => command === 'RCPT TO' || command === 'DATA';

function isAboutService({ command, responseCode, response }) {
  if (!cameAfterAddress({ command }) || SERVICE_CODES.includes(responseCode)) return true;
  // A reply quotes the address, which may hold any word.
  const words = response.replace(/\S+@\S+/g, '');
  return ABOUT_US.test(words) || (!ABOUT_THE_MAILBOX.test(words) && A_QUOTA.test(words));
}

/**
 * What an error from nodemailer means:
 *
 * - `service`: no mail would get through now.
 * - `refused`: this mail never will.
 * - `later`: this mail may, another time.
 */
export function verdictOn(error) {
  if (!error.responseCode) {
    // Silence after the greeting is most often the server checking one address.
    const isConnection = error.command === 'CONN' && error.timeoutType !== 'SOCKET_TIMEOUT';
    return isConnection || error.code === 'EAUTH' || error.code === 'ETLS' ? 'service' : 'later';
  }
  if (isAboutService(error)) return 'service';
  return error.responseCode >= 500 ? 'refused' : 'later';
}
