import { useState } from 'react';
import { formatMoney, plural } from '@shared/format/amounts';
import { isSpendable } from '@shared/model/money';
import { Segmented } from '@/components/Choice';
import { Problem } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { usePreferenceActions } from '@/hooks/preferences';
import { usePaidThisMonth, useSnoozePrices, useTotalsFormat } from '@/hooks/prices';
import { useAccount, useProfile } from '@/hooks/session';

/** Caps are multiples of the cheapest snooze, which makes them sensible in any currency. */
const MULTIPLES = [1, 3, 5, 10, 20];

export function CapSheet({ onClose }: { onClose(): void }) {
  const { monthlyCapCents } = useProfile();
  const { setMonthlyCap } = usePreferenceActions();
  const { amountCents, currency } = useSnoozePrices()('t099');
  const paid = useTotalsFormat()(usePaidThisMonth());
  const credits = useAccount((state) => state.credits.filter(isSpendable).length);
  const [problem, setProblem] = useState<string | null>(null);
  const unit = Math.ceil(amountCents / 100) * 100;
  return (
    <Sheet title="Monthly snooze cap" onClose={onClose}>
      <Type tone="secondary">
        Paid Snooze is hidden when one more would take the month past your cap.
      </Type>
      <Segmented
        label="Cap"
        options={[...new Set([null, ...MULTIPLES.map((times) => times * unit), monthlyCapCents])]}
        value={monthlyCapCents}
        nameOf={(cap) => (cap === null ? 'No cap' : formatMoney({ amountCents: cap, currency }))}
        onChange={(cap) => setProblem(setMonthlyCap(cap))}
      />
      <Problem text={problem} />
      <RowGroup>
        <Row icon="credit-card" tone="cost" label="Paid this month" value={paid} />
        {credits > 0 && (
          <Row icon="gift" tone="awake" label="Waiting" value={plural(credits, 'snooze credit')} />
        )}
      </RowGroup>
    </Sheet>
  );
}
