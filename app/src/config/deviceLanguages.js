import { getLocales } from 'expo-localization';

/** The reader's language tags, the most wanted first. */
export const deviceLanguages = () => getLocales().map(({ languageTag }) => languageTag);
