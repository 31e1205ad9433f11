import { StyleSheet } from 'react-native';
import { statusHeadline } from '@shared/partner/view';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import { liveMorning, useIsOffline, usePartnerView } from '@/hooks/partner';
import { useClockFormat, useServerNow } from '@/hooks/time';
import { useRoutes } from '@/navigation/routes';
import { NudgeButton } from '../common/NudgeButton';

export function PartnerLine() {
  const routes = useRoutes();
  const partner = usePartnerView();
  const format = useClockFormat();
  const now = useServerNow();
  const isOffline = useIsOffline();
  if (!partner) return null;

  const status =
    partner.status === 'scheduled' && partner.next
      ? `Alarm ${format.dayAndTime(partner.next.scheduledAt, partner.timeZone)}`
      : statusHeadline(partner, format);
  const aside = isOffline ? 'offline' : `${format.instant(now, partner.timeZone)}\u00A0there`;
  const isLive = liveMorning(partner) !== null;
  return (
    <>
      <Touchable onPress={() => routes.navigate('Partner')} style={!isLive && styles.last}>
        <Inline>
          <Icon name="heart" tone="partner" size={16} />
          <Type fill variant="label" tone="partner">
            {`${partner.name}: ${status}`}
            <Type variant="small">{` · ${aside}`}</Type>
          </Type>
        </Inline>
      </Touchable>
      {isLive && <NudgeButton partner={partner} />}
    </>
  );
}

const styles = StyleSheet.create({
  last: { marginBottom: -space.md, marginTop: -space.xs },
});
