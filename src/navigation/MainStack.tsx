import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { theme } from '@/design-system';
import { BatchPreviewScreen } from '@/screens/BatchPreviewScreen';
import { BatchSelectScreen } from '@/screens/BatchSelectScreen';
import { CategoryEditorScreen } from '@/screens/CategoryEditorScreen';
import type { StackRoutes } from '@/screens/routes';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { t } from '@/strings';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();
const PAPER_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.paper },
};
const DOCUMENT_TITLE = { formatter: () => t.appName };

export function MainStack() {
  return (
    <NavigationContainer
      theme={PAPER_THEME}
      documentTitle={DOCUMENT_TITLE}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
        <Stack.Screen name="BatchSelect" component={BatchSelectScreen} />
        <Stack.Screen name="BatchPreview" component={BatchPreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
