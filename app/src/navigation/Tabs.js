import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/kit/TabBar';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { StaffDeletionsScreen } from '../screens/StaffDeletionsScreen';
import { StaffQueueScreen } from '../screens/StaffQueueScreen';
import { useText } from '../stores/language';

const Tab = createBottomTabNavigator();

function Tabs({ tabs }) {
  const text = useText();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(([name, component, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: text.tabs[name], icon }}
        />
      ))}
    </Tab.Navigator>
  );
}

const profile = ['Profile', ProfileScreen, 'account-circle'];

export const CustomerTabs = () => (
  <Tabs
    tabs={[
      ['Home', HomeScreen, 'home-variant'],
      ['History', HistoryScreen, 'clipboard-text-clock'],
      profile,
    ]}
  />
);

export const StaffTabs = () => (
  <Tabs
    tabs={[
      ['Queue', StaffQueueScreen, 'clipboard-list'],
      ['Deletions', StaffDeletionsScreen, 'account-remove'],
      profile,
    ]}
  />
);
