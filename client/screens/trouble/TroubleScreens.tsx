import { Button } from '@/components/Button';
import { Capsule } from '@/components/Capsule';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { useApp } from '@/hooks/app';

function Trouble({ title, detail, onRetry }: { title: string; detail: string; onRetry(): void }) {
  return (
    <Page
      header={<Capsule title="Twinbell" />}
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <EmptyState icon="alert-triangle" tone="cost" title={title} detail={detail} />
    </Page>
  );
}

export const CrashScreen = ({ onRetry }: { onRetry(): void }) => (
  <Trouble
    title="This screen ran into a problem"
    detail="Your alarms are safe and will still ring."
    onRetry={onRetry}
  />
);

export function StorageFailedScreen() {
  return (
    <Trouble
      title="Your alarms could not be opened"
      detail="The phone's storage did not answer. Nothing has been changed. Unlock the phone or restart it, then try again."
      onRetry={useApp().start}
    />
  );
}
