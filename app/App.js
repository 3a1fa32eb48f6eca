import { catalogueOf } from '@seberang/domain/language';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountCache } from './src/api/AccountCache';
import { watchConnectivity } from './src/api/connectivity';
import { Column } from './src/components/kit/Column';
import { ErrorBoundary, ErrorScreen } from './src/components/kit/ErrorBoundary';
import { SheetHost } from './src/components/kit/SheetLayer';
import { apiAddress } from './src/config/address';
import { fontFiles } from './src/config/fonts';
import { usePageLanguage } from './src/hooks/usePageLanguage';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Language, useCurrentLanguage } from './src/stores/language';
import { loadSavedStores } from './src/stores/savedStore';
import { useSession } from './src/stores/session';

SplashScreen.preventAutoHideAsync();

/** The splash stays only until the fonts and what is saved on the phone have been read. */
function useStartUp() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [storesLoaded, setStoresLoaded] = useState(false);
  const ready = storesLoaded && Boolean(fontsLoaded || fontError);
  useEffect(() => void loadSavedStores().then(() => setStoresLoaded(true)), []);
  useEffect(() => void (ready && SplashScreen.hideAsync()), [ready]);
  return ready;
}

/** Everything below here starts afresh whenever the person using the app changes. */
function Account() {
  const userId = useSession(({ profile }) => profile?.id);
  const role = useSession(({ profile }) => profile?.role);
  useEffect(() => watchConnectivity(), []);
  return (
    <AccountCache key={userId} userId={userId}>
      <ErrorBoundary>
        <SheetHost>
          <RootNavigator role={role} />
        </SheetHost>
      </ErrorBoundary>
    </AccountCache>
  );
}

export default function App() {
  const language = useCurrentLanguage();
  const text = catalogueOf(language);
  const staff = useSession(({ profile }) => profile?.role === 'staff');
  usePageLanguage(text.language.tag);
  if (!useStartUp()) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Language value={language}>
        <Column widens={staff}>
          {apiAddress() ? <Account /> : <ErrorScreen {...text.insecureBuild} />}
        </Column>
      </Language>
    </SafeAreaProvider>
  );
}
