import { catalogueOf, pickLanguage, wordMessage } from '@seberang/domain/language';
import { getLocales } from 'expo-localization';
import { savedStore } from './savedStore';

/** The choice belongs to the device, so it outlasts a sign-out. Until one is made, the phone's. */
const useChoice = savedStore('language', { chosen: null });

const phoneLanguage = pickLanguage(getLocales().map(({ languageTag }) => languageTag));
const inUse = ({ chosen }) => chosen ?? phoneLanguage;

export const chooseLanguage = (chosen) => useChoice.setState({ chosen });
export const useLanguage = () => useChoice(inUse);
export const currentLanguage = () => inUse(useChoice.getState());

/** The catalogue of the language in use. A component renders again when that changes. */
export const useText = () => catalogueOf(useLanguage());

/** The same for what is worded outside a render, such as a notification. */
export const currentText = () => catalogueOf(currentLanguage());

/** Returns a function that words a rule's or a call's message, and passes over a missing one. */
export function useWording() {
  const text = useText();
  return (message) => message && wordMessage(text, message);
}
