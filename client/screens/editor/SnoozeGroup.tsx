import { formatMoney, plural } from '@shared/format/amounts';
import { SNOOZE_MINUTES } from '@shared/limits';
import { PRICE_TIERS } from '@shared/products';
import { snoozesThatFit } from '@shared/wake/event';
import { Card, Section } from '@/components/Card';
import { Segmented } from '@/components/Choice';
import { Stepper } from '@/components/Stepper';
import { Type } from '@/components/Type';
import { useSnoozePrices } from '@/hooks/prices';
import { useAccount } from '@/hooks/session';
import { useDraft } from './draft';

const MODE_NAMES = { off: 'Off', free: 'Free', paid: 'Paid' };

function Pricing({ most }: { most: number }) {
  const { draft, revise } = useDraft();
  const priceOf = useSnoozePrices();
  const hasStorePrices = useAccount((state) => state.products.length > 0);
  const { amountCents, currency } = priceOf(draft.snoozePriceTier);
  return (
    <>
      <Segmented
        label="Price of a snooze"
        options={PRICE_TIERS}
        value={draft.snoozePriceTier}
        nameOf={(tier) => priceOf(tier).displayPrice}
        onChange={(snoozePriceTier) => revise({ snoozePriceTier })}
      />
      <Type variant="label" tone="cost">
        {`A morning can cost at most ${formatMoney({ amountCents: amountCents * most, currency })}.`}
      </Type>
      <Type variant="small">
        Paid snooze needs a connection. You pay through the store, and your partner does not get the
        money.
        {!hasStorePrices && ' The store has not answered yet, so these are its US prices.'}
      </Type>
    </>
  );
}

export function SnoozeGroup() {
  const { draft, revise } = useDraft();
  const most = snoozesThatFit(draft.snoozeMinutes);
  return (
    <Section title="Snooze">
      <Card>
        <Segmented
          label="Snooze"
          options={['off', 'free', 'paid'] as const}
          value={draft.snoozeMode}
          nameOf={(mode) => MODE_NAMES[mode]}
          onChange={(snoozeMode) => revise({ snoozeMode })}
        />
        {draft.snoozeMode === 'paid' && <Pricing most={most} />}
        {draft.snoozeMode !== 'off' && (
          <>
            <Stepper
              {...SNOOZE_MINUTES}
              label="Length"
              value={draft.snoozeMinutes}
              text={`${draft.snoozeMinutes} min`}
              onChange={(snoozeMinutes) => revise({ snoozeMinutes })}
            />
            <Type variant="small">{`Up to ${plural(most, 'snooze')}. A second one ends your streak.`}</Type>
          </>
        )}
      </Card>
    </Section>
  );
}
