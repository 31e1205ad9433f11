import { Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { useIsOffline, usePartnerView } from '@/hooks/partner';
import { useProfile } from '@/hooks/session';
import { useClockFormat } from '@/hooks/time';
import { NudgeButton } from '../common/NudgeButton';
import { TabHeader } from '../common/TabHeader';
import { Clocks } from './Clocks';
import { PairingPage } from './PairingPage';
import { PartnerOptions } from './PartnerOptions';
import { RecentMornings } from './RecentMornings';
import { StatusCard } from './StatusCard';

export function PartnerScreen() {
  const partner = usePartnerView();
  const format = useClockFormat();
  const isOffline = useIsOffline();
  if (useProfile().pairingId === null) return <PairingPage />;

  const offline = partner
    ? `offline — last updated ${format.instant(partner.updatedAt)}`
    : 'offline';
  return (
    <Page
      header={<TabHeader title="Partner" />}
      footer={partner && <NudgeButton partner={partner} />}
    >
      {isOffline && <Notice icon="wifi-off" tone="secondary" title={offline} />}
      {partner ? (
        <>
          <Clocks partner={partner} />
          <StatusCard view={partner} />
          <RecentMornings partner={partner} />
          <PartnerOptions partner={partner} />
        </>
      ) : (
        <Loading />
      )}
    </Page>
  );
}
