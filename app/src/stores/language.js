import {
  catalogueOf,
  DEFAULT_LANGUAGE,
  pickLanguage,
  wordMessage,
} from '@seberang/domain/language';
import { deviceLanguages } from '../config/deviceLanguages';
import { savedStore } from './savedStore';

/** The choice belongs to the device, so it outlasts a sign-out. Until one is made, the phone's. */
export const useLanguageChoice = savedStore('language', { chosen: null });

const phoneLanguage = pickLanguage(deviceLanguages());
const inUse = ({ chosen }) => chosen ?? phoneLanguage;

export const chooseLanguage = (chosen) => useLanguageChoice.setState({ chosen });
export const useLanguage = () => useLanguageChoice(inUse);
export const currentLanguage = () => inUse(useLanguageChoice.getState());

/** The language in use, or null if nobody chose it and it is only the app's default. */
export const preferredLanguage = () =>
  useLanguageChoice.getState().chosen ??
  (phoneLanguage === DEFAULT_LANGUAGE ? null : phoneLanguage);

/** The catalogue of the language in use. A component renders again when that changes. */
export const useText = () => catalogueOf(useLanguage());

/** The same for what is worded outside a render, such as a notification. */
export const currentText = () => catalogueOf(currentLanguage());

/** Returns a function that words a rule's or a call's message, if there is one. */
export function useWording() {
  const text = useText();
  return (message) => message && wordMessage(text, message);
}
