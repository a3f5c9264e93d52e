import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CategoriesScreen } from '@/screens/CategoriesScreen';
import { ConvertScreen } from '@/screens/ConvertScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import type { TabRoutes } from '@/screens/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

// Once Convert is drawn, and before a finger can reach it.
const WARM_UP_MS = 100;

/** A module runs when it is first used, and these would hold up the first change of tab. */
const loadGestureLibraries = () => [
  DraggableFlatList,
  Gesture.Pan(),
  GestureDetector,
];

export function MainTabs() {
  useEffect(() => {
    const timer = setTimeout(loadGestureLibraries, WARM_UP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Convert" component={ConvertScreen} />
      <Tabs.Screen name="Categories" component={CategoriesScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
