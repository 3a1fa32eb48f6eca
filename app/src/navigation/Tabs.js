import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/kit/TabBar';
import { useText } from '../stores/language';

const Tab = createBottomTabNavigator();

export function Tabs({ tabs }) {
  const text = useText();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, component, tab }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: text.tabs[name], icon: tab }}
        />
      ))}
    </Tab.Navigator>
  );
}
