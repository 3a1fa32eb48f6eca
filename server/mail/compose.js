import { catalogueOf } from '../../domain/language.js';

/** A mail in the user's language, signed by the operator. `word(text)` gives `{ subject, body }`. */
export function composeMail({ email, language }, operator, word) {
  const text = catalogueOf(language);
  const { subject, body } = word(text);
  const signature = [operator?.name ?? text.brand, operator?.phone, operator?.email];
  return {
    to: email,
    replyTo: operator?.email,
    subject,
    text: `${body}\n\n${signature.filter(Boolean).join('\n')}\n`,
  };
}
