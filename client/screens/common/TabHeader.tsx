import { StyleSheet, View } from 'react-native';
import { plural } from '@shared/format/amounts';
import { Button } from '@/components/Button';
import { Capsule } from '@/components/Capsule';
import { Mark } from '@/components/Mark';
import { space } from '@/constants/tokens';
import { useStreaks } from '@/hooks/history';
import { useSnoozingEvent } from '@/hooks/wake';
import { useRoutes } from '@/navigation/routes';
import { SnoozeCountdown } from './SnoozeCountdown';

export function TabHeader({ title }: { title: string }) {
  const routes = useRoutes();
  const { current } = useStreaks();
  const snoozing = useSnoozingEvent();
  return (
    <>
      <Capsule
        title={title}
        left={
          <View style={styles.mark}>
            <Mark size={34} />
          </View>
        }
        right={
          <>
            <Button
              compact
              kind="tinted"
              icon="zap"
              label={String(current)}
              aria-label={`Stats, streak of ${plural(current, 'day')}`}
              onPress={() => routes.navigate('Stats')}
            />
            <Button
              compact
              iconOnly
              kind="quiet"
              icon="settings"
              label="Settings"
              onPress={() => routes.navigate('Settings')}
            />
          </>
        }
      />
      {snoozing && <SnoozeCountdown event={snoozing} />}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: space.xs },
});
