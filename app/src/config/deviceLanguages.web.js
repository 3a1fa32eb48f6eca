// expo-localization also works out number formats, which slows a browser's start.
export const deviceLanguages = () => navigator.languages;
