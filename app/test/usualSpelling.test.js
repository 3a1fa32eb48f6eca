import { usualSpelling } from '../src/screens/account/usualSpelling';

test.each([
  ['gmial.con', 'gmail.com'],
  ['gamil.com', 'gmail.com'],
  ['gnail.com', 'gmail.com'],
  ['gmai.com', 'gmail.com'],
  ['gmail.co', 'gmail.com'],
  ['gmail.com.my', 'gmail.com'],
  ['yaho.com', 'yahoo.com'],
  ['yahoo.cm', 'yahoo.com'],
  ['yahooo.com.my', 'yahoo.com.my'],
  ['hotmial.co.uk', 'hotmail.co.uk'],
  ['outlok.com', 'outlook.com'],
  ['iclod.com', 'icloud.com'],
  ['kapal.cmo', 'kapal.com'],
  ['kapal.con.my', 'kapal.com.my'],
])('%s is offered %s', (typed, usual) => {
  expect(usualSpelling(` Devi.Contoh@${typed} `)).toBe(`devi.contoh@${usual}`);
});

test.each(
  `gmail.com ymail.com email.com mail.com foxmail.com gmx.com yahoo.com.my yahoo.com.sg yahoo.co.id
  hotmail.my live.com.my um.edu.my siswa.um.edu.my gmail.uni.edu.my tm.net.my moh.gov.my kapal.my
  kapal.co kapal.com.my kapal.com.bn kapal.asia kapal.coop kapal.org nike.com sime.com.my gmail`.split(
    /\s+/,
  ),
)('%s is left alone', (domain) => {
  expect(usualSpelling(`devi@${domain}`)).toBeUndefined();
});
