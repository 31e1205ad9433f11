import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FREE_ALARMS } from '@shared/limits';
import { MINUTE } from '@shared/time/units';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { Frame, PageList, useBottomClearance } from '@/components/Page';
import { radii, sizes, space } from '@/constants/tokens';
import { useAlarmList, useHasRoomForAlarm } from '@/hooks/alarms';
import { useAccount } from '@/hooks/session';
import { useNow } from '@/hooks/time';
import { useRoutes } from '@/navigation/routes';
import { ProSheet } from '../common/ProSheet';
import { TabHeader } from '../common/TabHeader';
import { AlarmCard } from './AlarmCard';
import { AlarmNotices } from './AlarmNotices';
import { NextAlarmHero } from './NextAlarmHero';
import { ReadinessLine } from './ReadinessLine';

export function AlarmsScreen() {
  const routes = useRoutes();
  const alarms = useAlarmList();
  const hasRoom = useHasRoomForAlarm();
  const isPaired = useAccount((state) => state.partnerStatus !== null);
  const isDamaged = useAccount((state) => state.damageNotice);
  const now = useNow();
  // A value that holds for a minute lets the cards that have not changed skip their render.
  const minute = now - (now % MINUTE);
  const bottom = useBottomClearance();
  const [isOffering, setOffering] = useState(false);
  const create = () => (hasRoom ? routes.navigate('Editor', {}) : setOffering(true));

  return (
    <Frame header={<TabHeader title="Alarms" />}>
      <PageList
        data={alarms}
        extraData={minute}
        extraRoom={sizes.control + space.md}
        initialNumToRender={3}
        renderItem={({ item }) => <AlarmCard alarm={item} now={minute} />}
        ListHeaderComponent={
          <Column gap="md">
            <AlarmNotices />
            <Column>
              {(alarms.length > 0 || isPaired) && <NextAlarmHero now={now} />}
              {alarms.length > 0 && <ReadinessLine />}
            </Column>
          </Column>
        }
        ListEmptyComponent={
          isDamaged ? null : (
            <EmptyState
              title="No alarms yet"
              detail="Set one, and it will ring until you have proved that you are up."
            >
              <Button kind="tinted" label="Create alarm" onPress={create} />
            </EmptyState>
          )
        }
      />
      <Button
        iconOnly
        icon="plus"
        label="Add alarm"
        onPress={create}
        style={[styles.add, { bottom }]}
      />
      {isOffering && (
        <ProSheet
          reason={`The free plan holds ${FREE_ALARMS} alarms. Pro has room for every morning.`}
          onClose={() => setOffering(false)}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  add: { position: 'absolute', right: space.lg, borderRadius: radii.hero },
});
