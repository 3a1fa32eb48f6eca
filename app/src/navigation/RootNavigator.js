import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useNotifier } from '../notifier/useNotifier';
import { BookingDetailScreen } from '../screens/BookingDetailScreen';
import { DeletionScreen } from '../screens/DeletionScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { RouteScreen } from '../screens/RouteScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { StaffUpdateScreen } from '../screens/StaffUpdateScreen';
import { VehicleScreen } from '../screens/VehicleScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSession } from '../stores/session';
import { layout } from '../styles/layout';
import { useText } from '../stores/language';
import { followHistory } from './followHistory';
import { CustomerTabs, StaffTabs } from './Tabs';

const Stack = createStackNavigator();

/** Each role's screens, starting with its first. */
const SCREENS = {
  visitor: {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
    Privacy: PrivacyScreen,
  },
  customer: {
    Tabs: CustomerTabs,
    Route: RouteScreen,
    Vehicle: VehicleScreen,
    Review: ReviewScreen,
    BookingDetail: BookingDetailScreen,
    Deletion: DeletionScreen,
    Privacy: PrivacyScreen,
  },
  staff: { Tabs: StaffTabs, StaffUpdate: StaffUpdateScreen, Privacy: PrivacyScreen },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // Without this, a tall screen does not scroll in a browser.
  cardStyle: layout.fill,
  // A browser measures a detached list as empty, and the list then loses its place.
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

function stateAfterExpiry() {
  const email = useSession.getState().expiredEmail;
  if (!email) return undefined;
  return { routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email, expired: true } }] };
}

function Notifications({ navigation }) {
  useNotifier(navigation);
  return null;
}

export function RootNavigator({ role = 'visitor' }) {
  const text = useText();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  useEffect(() => (ready ? followHistory(navigation) : undefined), [navigation, ready]);
  const motion = useReducedMotion() ? { animation: 'none' } : {};

  return (
    <NavigationContainer
      ref={navigation}
      initialState={stateAfterExpiry()}
      documentTitle={{ formatter: () => text.brand }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, ...motion }}>
        {Object.entries(SCREENS[role]).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={({ params }) => params?.id}
          />
        ))}
      </Stack.Navigator>
      {ready && role === 'customer' && <Notifications navigation={navigation} />}
    </NavigationContainer>
  );
}
