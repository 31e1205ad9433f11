import { useState } from 'react';
import { MAX_LENGTH } from '@shared/limits';
import { cleanLine } from '@shared/text';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import type { QuestionProblems } from '@/flows/partner/questions';
import { useApp } from '@/hooks/app';
import { usePartnerActions } from '@/hooks/partnerActions';
import { useAccount, useProfile } from '@/hooks/session';
import { useTask } from '@/hooks/useTask';
import { BackHeader } from '../common/BackHeader';
import { DiscardGuard } from '../common/DiscardGuard';
import { QuestionCard } from '../common/QuestionCard';
import { QuestionQueue } from './QuestionQueue';

export function QuestionsScreen() {
  const { toast } = useApp();
  const { displayName } = useProfile();
  const partner = useAccount((state) => state.partnerStatus);
  const { writeQuestion, newRequestId } = usePartnerActions();
  const { run, busy, outcome: problems } = useTask<QuestionProblems | null>();
  const [draft, setDraft] = useState({ id: '', question: '', answer: '' });
  // New words are a new request. The same words sent again are a retry, and count once.
  const revise = (patch: Partial<typeof draft>) =>
    setDraft({ ...draft, ...patch, id: newRequestId() });

  function afterSending(found: QuestionProblems | null) {
    if (found) return;
    revise({ question: '', answer: '' });
    toast('Queued. They will first see it when their alarm rings.');
  }

  const footer = (
    <>
      <Problem center text={problems?.form} />
      <Button
        tone="partner"
        label="Add to the queue"
        busy={busy}
        onPress={() => run(() => writeQuestion(draft), afterSending)}
      />
    </>
  );
  return (
    <Page header={<BackHeader title="Partner challenge" />} footer={footer}>
      {partner?.isPro === false && (
        <Notice
          icon="lock"
          tone="partner"
          title={`${partner.displayName} needs Pro too`}
          detail="Partner challenges need Pro on both sides."
        />
      )}
      <Field
        multiline
        label="Question"
        placeholder="Where did we first meet?"
        limit={MAX_LENGTH.question}
        value={draft.question}
        problem={problems?.question}
        onChangeText={(question) => revise({ question })}
      />
      <Field
        label="Answer"
        autoCapitalize="none"
        autoCorrect={false}
        limit={MAX_LENGTH.answer}
        value={draft.answer}
        problem={problems?.answer}
        onChangeText={(answer) => revise({ answer })}
      />
      <Type variant="small">
        Keep it short. Spelling counts, but capitals and extra spaces do not.
      </Type>
      {cleanLine(draft.question) !== '' && (
        <Section title="Preview">
          <QuestionCard author={displayName} question={cleanLine(draft.question)} />
        </Section>
      )}
      <QuestionQueue />
      <DiscardGuard hasChanges={draft.question + draft.answer !== ''} />
    </Page>
  );
}
