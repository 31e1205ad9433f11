import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { Alarm } from '@shared/model/alarm';
import { useAlarmActions } from '@/hooks/alarms';
import { useAccount } from '@/hooks/session';
import type { EditorRoutes, MainRoutes } from '@/navigation/routes';
import { ChallengePickerScreen } from '../challengePicker/ChallengePickerScreen';
import { DiscardGuard } from '../common/DiscardGuard';
import { SoundPickerScreen } from '../sounds/SoundPickerScreen';
import { RegisterCodeScreen } from '../wakeCodes/RegisterCodeScreen';
import { WakeCodesScreen } from '../wakeCodes/WakeCodesScreen';
import { DraftContext } from './draft';
import { EditorScreen } from './EditorScreen';

const Stack = createNativeStackNavigator<EditorRoutes>();

/** Holds the unsaved alarm for the form and its pickers. */
export function EditorStack({ route, navigation }: NativeStackScreenProps<MainRoutes, 'Editor'>) {
  const { draftAlarm } = useAlarmActions();
  const stored = useAccount((state) => state.alarms.find(({ id }) => id === route.params.alarmId));
  const [initial] = useState(() => stored ?? draftAlarm());
  const [draft, setDraft] = useState(initial);
  const [isFinished, setFinished] = useState(false);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const revise = (patch: Partial<Alarm>) => setDraft((former) => ({ ...former, ...patch }));
  return (
    <DraftContext value={{ draft, stored, revise, finish: () => setFinished(true) }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Form" component={EditorScreen} />
        <Stack.Screen name="Challenges" getComponent={() => ChallengePickerScreen} />
        <Stack.Screen name="WakeCodes" getComponent={() => WakeCodesScreen} />
        <Stack.Screen name="RegisterCode" getComponent={() => RegisterCodeScreen} />
        <Stack.Screen name="Sounds" getComponent={() => SoundPickerScreen} />
      </Stack.Navigator>
      <DiscardGuard hasChanges={!isFinished && JSON.stringify(draft) !== JSON.stringify(initial)} />
    </DraftContext>
  );
}
