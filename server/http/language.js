import Negotiator from 'negotiator';
import { pickLanguage } from '../../domain/language.js';

/** The language that `Accept-Language` asks for, which is English when it names none of ours. */
export const languageOf = (request) => pickLanguage(new Negotiator(request).languages());
