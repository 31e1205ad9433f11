import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Alarms: undefined;
  Partner: { inviteCode?: string } | undefined;
  Activity: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: { alarmId?: string };
  Readiness: undefined;
  Questions: undefined;
  Stats: undefined;
  Settings: undefined;
  DefaultSound: undefined;
};

export type EditorRoutes = {
  Form: undefined;
  Challenges: undefined;
  WakeCodes: undefined;
  RegisterCode: undefined;
  Sounds: undefined;
};

export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<MainRoutes & EditorRoutes & TabRoutes>>();
