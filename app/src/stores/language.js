import { catalogueOf, pickLanguage, wordMessage } from '@seberang/domain/language';
import { createContext, useContext } from 'react';
import { deviceLanguages } from '../config/deviceLanguages';
import { savedStore } from './savedStore';
import { useSession } from './session';

/** The choice belongs to the device, so it outlasts a sign-out. Until one is made, the phone's. */
const useLanguageChoice = savedStore('language', { chosen: null });

const phoneLanguage = pickLanguage(deviceLanguages());
const inUse = ({ chosen }) => chosen ?? phoneLanguage;

/** The language that a part of the app is drawn in. A screen that is out of sight follows it late. */
export const Language = createContext(phoneLanguage);
export const useLanguage = () => useContext(Language);

export const useCurrentLanguage = () => useLanguageChoice(inUse);
export const currentLanguage = () => inUse(useLanguageChoice.getState());

/** Only a choice made while signed in is known to be that user's, and changes their mail too. */
export function chooseLanguage(chosen) {
  useLanguageChoice.setState({ chosen });
  if (useSession.getState().token) useSession.setState({ languageToSave: chosen });
}

/** The catalogue of the language in use. A component renders again when that changes. */
export const useText = () => catalogueOf(useLanguage());

/** The same for what is worded outside a render, such as a notification. */
export const currentText = () => catalogueOf(currentLanguage());

/** Returns a function that words a rule's or a call's message, if there is one. */
export function useWording() {
  const text = useText();
  return (message) => message && wordMessage(text, message);
}
