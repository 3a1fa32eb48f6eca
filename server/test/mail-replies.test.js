import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smtpMailer } from '../mail/mailers.js';
import { verdictOn } from '../mail/replies.js';
import { refusal, startMailbox } from './support/mailbox.js';

const MAIL = { to: 'b@example.com', subject: 'Hello', text: 'Hello' };

async function mailerFor(t, options, { from = 'a@example.com', signIn = '' } = {}) {
  const { url, mails, close } = await startMailbox(options);
  t.after(close);
  return { mails, close, sendMail: smtpMailer(url.replace('//', `//${signIn}`), from) };
}

const verdictOf = (sending) => sending.then(() => 'sent', verdictOn);

for (const [step, reply, verdict] of [
  ['onRcptTo', '550 5.1.1 User unknown in relay recipient table', 'refused'],
  ['onRcptTo', '550 <quota.sender@example.com>: No such user', 'refused'],
  ['onRcptTo', '552 5.2.2 The account is over quota', 'refused'],
  ['onRcptTo', '550 Mailbox quota exceeded', 'refused'],
  ['screen', '554 5.7.1 Message rejected as spam', 'refused'],
  ['onRcptTo', '452 4.2.2 Over quota', 'later'],
  ['onRcptTo', '450 4.7.1 Greylisted', 'later'],
  ['screen', '451 4.3.0 Could not scan it', 'later'],
  ['onConnect', '554 No service', 'service'],
  ['onAuth', '535 5.7.8 Wrong password', 'service'],
  ['onMailFrom', '550 No', 'service'],
  ['onRcptTo', '421 Closing', 'service'],
  ['onRcptTo', '530 5.7.0 Sign in first', 'service'],
  ['onRcptTo', '554 5.7.1 <b@example.com>: Relay access denied', 'service'],
  ['onRcptTo', '553 5.7.1 <a@example.com>: Sender address rejected: not owned', 'service'],
  ['onRcptTo', '450 4.7.1 Error: too much mail from this host', 'service'],
  ['onRcptTo', '550 Domain has exceeded the max emails per hour', 'service'],
  ['screen', '550 5.4.5 Try tomorrow', 'service'],
  ['screen', '554 5.2.0 SubmissionQuotaExceededException', 'service'],
]) {
  test(`"${reply}" at ${step} means ${verdict}`, async (t) => {
    const refuse = step === 'screen' ? () => reply : (...given) => given.at(-1)(refusal(reply));
    const signIn = step === 'onAuth' ? 'desk:wrong@' : '';
    const { sendMail } = await mailerFor(t, { [step]: refuse }, { signIn });
    let handedOver = false;
    const beforeData = () => (handedOver = true);
    assert.equal(await verdictOf(sendMail({ ...MAIL, beforeData })), verdict);
    assert.equal(handedOver, step === 'screen');
  });
}

test('a mail server that is down means service', async (t) => {
  const { sendMail, close } = await mailerFor(t);
  await close();
  assert.equal(await verdictOf(sendMail(MAIL)), 'service');
});

for (const [from, header] of [
  ['Kapal Laju (M) Sdn Bhd <a@kapal.example>', '"Kapal Laju (M) Sdn Bhd" <a@kapal.example>'],
  ['"Laju, Kapal" <a@kapal.example>', '"Laju, Kapal" <a@kapal.example>'],
  ['a@kapal.example', 'a@kapal.example'],
]) {
  test(`MAIL_FROM=${from} is kept whole, and EHLO gives its domain`, async (t) => {
    let greetedAs;
    function onMailFrom(address, session, done) {
      greetedAs = session.hostNameAppearsAs;
      done();
    }
    const { sendMail, mails } = await mailerFor(t, { onMailFrom }, { from });
    await sendMail(MAIL);
    assert.deepEqual([mails[0].from, greetedAs], [header, 'kapal.example']);
  });
}
