import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CategoriesScreen } from '@/screens/CategoriesScreen';
import { ConvertScreen } from '@/screens/ConvertScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import type { TabRoutes } from '@/screens/routes';
import { TabBar } from './TabBar';
import { WarmUp } from './WarmUp';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Convert" component={ConvertScreen} />
        <Tabs.Screen name="Categories" component={CategoriesScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
      </Tabs.Navigator>
      <WarmUp />
    </>
  );
}
