import { catalogueOf, wordMessage } from '../language.js';

export const english = catalogueOf('en');

/** A rule's refusal, as an English reader sees it. */
export const refusal = ({ error }) => wordMessage(english, error);
