import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { useAnnouncement } from '@/components/Notice';
import { Rise } from '@/components/Rise';
import { Type } from '@/components/Type';
import { colors, radii, space } from '@/constants/tokens';
import { useRuntime } from '@/hooks/session';
import { useWakeActions } from '@/hooks/wake';

export function NudgeBanner() {
  const { closeNudge } = useWakeActions();
  const nudge = useRuntime((state) => state.nudge);
  useAnnouncement(nudge && `${nudge.title} nudged you. ${nudge.body}`);
  if (!nudge) return null;
  return (
    <Rise key={nudge.sentAt} role="alert" from={-24} style={styles.banner}>
      <Icon name="heart" tone="page" size={22} />
      <Column fill>
        <Type variant="tab" tone="page">{`${nudge.title} nudged you`}</Type>
        <Type variant="period" tone="page">
          {nudge.body}
        </Type>
      </Column>
      <Button
        compact
        iconOnly
        kind="quiet"
        tone="page"
        icon="x"
        label="Close nudge"
        onPress={closeNudge}
      />
    </Rise>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.partner,
  },
});
