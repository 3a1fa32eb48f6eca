import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useNewestActiveId } from '../api/bookings';
import { useRemovedAccounts } from '../api/removedAccounts';
import { useSettleDraft } from '../screens/book/useConfirm';
import { useLeaveGoneDraft } from '../screens/book/useLeaveGoneDraft';
import { DeskScans } from '../screens/desk/DeskScans';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useNotifier } from '../notifier/useNotifier';
import { useText } from '../stores/language';
import { useSession } from '../stores/session';
import { layout } from '../styles/layout';
import { linkingOf } from './addresses';
import { renderAhead } from './ahead';
import { routerOf } from './router';
import { screensOf } from './screens';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // Without this, a tall screen does not scroll in a browser.
  cardStyle: layout.fill,
  // A browser measures a detached list as empty, and the list then loses its place.
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

function navigatorOf(role) {
  const screens = screensOf(role);
  const all = Object.values(screens);
  const tabs = all.filter(({ tab }) => tab);
  const stacked = all.filter(({ tab }) => !tab);
  if (tabs.length) stacked.unshift({ name: 'Tabs', component: () => <Tabs tabs={tabs} /> });
  return { screens, stacked, linking: linkingOf(screens), router: routerOf(screens) };
}

function stateAfterExpiry() {
  if (!useSession.getState().expiredEmail) return undefined;
  return { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };
}

/** What goes on for a customer whichever screen is in front. */
function CustomerWatch({ navigation }) {
  useSettleDraft(navigation);
  useLeaveGoneDraft(navigation);
  useNotifier(navigation);
  return null;
}

export function RootNavigator({ role = 'visitor' }) {
  const text = useText();
  const navigation = useNavigationContainerRef();
  const [initialState] = useState(stateAfterExpiry);
  const [ready, setReady] = useState(false);
  // Not left to the compiler: made again, its Tabs would be a new component, and lose their state.
  const { screens, stacked, linking, router } = useMemo(() => navigatorOf(role), [role]);
  const id = useNewestActiveId();
  useEffect(
    () => (ready ? renderAhead(navigation, screens, id) : undefined),
    [navigation, ready, screens, id],
  );
  useRemovedAccounts(role);
  const motion = useReducedMotion() ? { animation: 'none' } : {};

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => text.brand }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, ...motion }} UNSTABLE_router={router}>
        {stacked.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={({ params }) => params?.id}
          />
        ))}
      </Stack.Navigator>
      {ready && role === 'customer' && <CustomerWatch navigation={navigation} />}
      {ready && role === 'staff' && <DeskScans navigation={navigation} />}
    </NavigationContainer>
  );
}
