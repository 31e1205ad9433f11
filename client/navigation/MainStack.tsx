import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { colors } from '@/constants/tokens';
import { EditorStack } from '@/screens/editor/EditorStack';
import { QuestionsScreen } from '@/screens/questions/QuestionsScreen';
import { ReadinessScreen } from '@/screens/readiness/ReadinessScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { DefaultSoundScreen } from '@/screens/sounds/DefaultSoundScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import type { MainRoutes } from './routes';
import { Tabs } from './Tabs';
import { useArrivals } from './useArrivals';

const Stack = createNativeStackNavigator<MainRoutes>();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

// With Metro's inline requires, `getComponent` keeps a screen's code from running until it opens.
export const MainStack = memo(function MainStack() {
  const navigator = useNavigationContainerRef<MainRoutes>();
  useArrivals(navigator);
  return (
    <NavigationContainer ref={navigator} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" getComponent={() => EditorStack} />
        <Stack.Screen name="Readiness" getComponent={() => ReadinessScreen} />
        <Stack.Screen name="Questions" getComponent={() => QuestionsScreen} />
        <Stack.Screen name="Stats" getComponent={() => StatsScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="DefaultSound" getComponent={() => DefaultSoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
