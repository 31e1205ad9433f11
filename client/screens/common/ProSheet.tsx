import { openURL } from 'expo-linking';
import { useState } from 'react';
import { PRO_PLANS, type ProPlan } from '@shared/products';
import { Button } from '@/components/Button';
import { ChoiceCard } from '@/components/Choice';
import { Column, Inline } from '@/components/layout';
import { Problem } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { CHALLENGES } from '@/constants/wording';
import { useApp } from '@/hooks/app';
import { STORE_UNAVAILABLE, useProActions, useProPrices } from '@/hooks/pro';
import { useProfile } from '@/hooks/session';
import { useTask } from '@/hooks/useTask';

const PLANS: Record<ProPlan, { name: string; period: string; action: string; terms: string }> = {
  monthly: {
    name: 'Monthly',
    period: 'a month',
    action: 'Subscribe',
    terms:
      'Your store account is charged now and each month, until you cancel in the store at least a day before a renewal.',
  },
  lifetime: {
    name: 'Lifetime',
    period: 'once',
    action: 'Buy lifetime',
    terms:
      'One payment from your store account. It does not cancel a subscription, which you do in the store.',
  },
};

export function ProSheet({ reason, onClose }: { reason: string; onClose(): void }) {
  const { services, toast } = useApp();
  const { buyPro, restorePurchases } = useProActions();
  const { priceOf, hasAsked } = useProPrices();
  const isSubscriber = useProfile().proStatus === 'subscription';
  const [plan, setPlan] = useState<ProPlan>(isSubscriber ? 'lifetime' : 'monthly');
  const { run, busy, outcome } = useTask();
  const isPriced = priceOf(plan) !== undefined;

  function finish(message: string) {
    toast(message);
    onClose();
    return null;
  }
  return (
    <Sheet title="Twinbell Pro" onClose={onClose}>
      <Type tone="secondary">{reason}</Type>
      <Column>
        <Row icon="bell" label="Unlimited alarms" />
        <Row
          icon={CHALLENGES.getup.icon}
          label="Get-up challenge"
          detail="Scan a code in another room."
        />
        <Row
          icon={CHALLENGES.partner.icon}
          tone="partner"
          label="Partner challenges"
          detail="You both need Pro for these."
        />
      </Column>
      <Column gap="sm" role="radiogroup" aria-label="Plan">
        {PRO_PLANS.filter((it) => !isSubscriber || it === 'lifetime').map((it) => (
          <ChoiceCard
            key={it}
            title={PLANS[it].name}
            detail={priceOf(it) ? `${priceOf(it)} ${PLANS[it].period}` : 'Waiting for the store'}
            chosen={it === plan}
            onChoose={() => setPlan(it)}
          />
        ))}
      </Column>
      <Type variant="small">{PLANS[plan].terms}</Type>
      <Problem text={hasAsked && !isPriced ? STORE_UNAVAILABLE : outcome} />
      <Button
        label={PLANS[plan].action}
        disabled={!isPriced}
        busy={busy}
        onPress={() =>
          run(async () => (await buyPro(plan)) ?? finish('Pro is unlocked. Thank you!'))
        }
      />
      <Inline wrap center gap="xs">
        <Button
          compact
          kind="quiet"
          label="Restore purchases"
          onPress={() => run(() => restorePurchases().then(finish))}
        />
        <Button
          compact
          role="link"
          kind="quiet"
          label="Terms"
          onPress={() => openURL(services.links.terms)}
        />
        <Button
          compact
          role="link"
          kind="quiet"
          label="Privacy"
          onPress={() => openURL(services.links.privacy)}
        />
      </Inline>
    </Sheet>
  );
}
