import Constants from 'expo-constants';

/**
 * The API's address, or null when this build has none that it may use.
 * In development it defaults to the computer that Expo's dev server runs on.
 */
export function apiAddress(development = __DEV__) {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (!development) return /^https:\/\/[^/]/i.test(configured) ? configured : null;

  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return configured || `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
