import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

export function HistoryFault({ onRetry }: { onRetry(): void }) {
  return (
    <Notice
      icon="alert-triangle"
      tone="cost"
      title="Part of your history would not open"
      detail="Nothing has been lost."
    >
      <Button compact kind="plain" label="Try again" onPress={onRetry} />
    </Notice>
  );
}
