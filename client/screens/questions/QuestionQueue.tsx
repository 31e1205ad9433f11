import { MAX_QUEUED_QUESTIONS } from '@shared/limits';
import { sortedBy } from '@shared/lists';
import type { PartnerChallenge } from '@shared/model/partner';
import { Button } from '@/components/Button';
import { Card, Section } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Inline } from '@/components/layout';
import { Problem } from '@/components/Notice';
import { Type } from '@/components/Type';
import { usePartnerActions } from '@/hooks/partnerActions';
import { useAccount, useProfile } from '@/hooks/session';
import { useTask } from '@/hooks/useTask';

function QueuedQuestion({ id, question, askedAt, answeredAt }: PartnerChallenge) {
  const { withdrawQuestion } = usePartnerActions();
  const { run, busy, outcome } = useTask();
  return (
    <Card>
      <Type variant="strong">{question}</Type>
      <Inline wrap spread>
        {answeredAt === null ? (
          <Chip icon="clock" label={askedAt === null ? 'Waiting' : 'Asked, not answered'} />
        ) : (
          <Chip icon="check" tone="awake" label="Answered" />
        )}
        <Button
          compact
          kind="plain"
          label="Withdraw"
          aria-label={`Withdraw: ${question}`}
          busy={busy}
          onPress={() => run(() => withdrawQuestion(id))}
        />
      </Inline>
      <Problem text={outcome} />
    </Card>
  );
}

export function QuestionQueue() {
  const { id } = useProfile();
  const written = useAccount((state) => state.questions).filter(({ authorId }) => authorId === id);
  const waiting = written.filter(({ askedAt }) => askedAt === null).length;
  return (
    <Section title={`Your queue · ${waiting} of ${MAX_QUEUED_QUESTIONS}`}>
      <Type variant="small">
        An alarm set to Partner asks the oldest waiting question. When none is waiting, it asks the
        latest again.
      </Type>
      {sortedBy(written, (it) => -it.createdAt).map((question) => (
        <QueuedQuestion key={question.id} {...question} />
      ))}
    </Section>
  );
}
