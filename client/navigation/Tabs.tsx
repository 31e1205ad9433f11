import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DockContext } from '@/components/Page';
import { space } from '@/constants/tokens';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { AlarmsScreen } from '@/screens/alarms/AlarmsScreen';
import { PartnerScreen } from '@/screens/partner/PartnerScreen';
import type { TabRoutes } from './routes';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <DockContext value={TAB_BAR_HEIGHT + space.md}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Alarms" component={AlarmsScreen} />
        <Tab.Screen name="Partner" getComponent={() => PartnerScreen} />
        <Tab.Screen name="Activity" getComponent={() => ActivityScreen} />
      </Tab.Navigator>
    </DockContext>
  );
}
