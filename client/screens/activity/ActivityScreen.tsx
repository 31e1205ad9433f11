import { EmptyState, Loading } from '@/components/EmptyState';
import { Frame, PageList } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { useFeed } from '@/hooks/history';
import { usePaidThisMonth, useTotalsFormat } from '@/hooks/prices';
import { useToday } from '@/hooks/time';
import { HistoryFault } from '../common/HistoryFault';
import { TabHeader } from '../common/TabHeader';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen() {
  const { rows, loading, failed, retry, loadMore } = useFeed();
  const paid = usePaidThisMonth();
  const formatTotals = useTotalsFormat();
  const today = useToday();
  const spending = (
    <RowGroup>
      <Row
        icon="credit-card"
        tone="cost"
        label="Paid this month"
        value={paid.length > 0 ? formatTotals(paid) : ''}
      />
    </RowGroup>
  );
  const empty = (
    <EmptyState
      icon="sunrise"
      title="Your wake-ups will appear here"
      detail="Each morning, with its snoozes and the nudges that you got."
    />
  );
  return (
    <Frame header={<TabHeader title="Activity" />}>
      <PageList
        data={rows}
        extraData={today}
        initialNumToRender={8}
        renderItem={({ item }) => <ActivityRow row={item} today={today} />}
        onEndReached={loadMore}
        ListHeaderComponent={paid.length > 0 ? spending : null}
        ListEmptyComponent={loading || failed ? null : empty}
        ListFooterComponent={
          failed ? <HistoryFault onRetry={retry} /> : loading ? <Loading /> : null
        }
      />
    </Frame>
  );
}
