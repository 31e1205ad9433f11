import { useState } from 'react';
import { drawProblem, PROBLEMS_IN_A_ROW } from '@shared/challenges/math';
import { plural } from '@shared/format/amounts';
import { Section } from '@/components/Card';
import { ChoiceCard } from '@/components/Choice';
import { Sum } from '@/components/Sum';
import { Type } from '@/components/Type';
import { DIFFICULTY_NAMES } from '@/constants/wording';
import { useApp } from '@/hooks/app';
import { useDraft } from '../editor/draft';

export function DifficultyPicker() {
  const { draft, revise } = useDraft();
  const { random } = useApp().services.chance;
  const drawExamples = () =>
    (['easy', 'medium', 'hard'] as const).map((it) => drawProblem(it, random));
  const [examples, setExamples] = useState(drawExamples);
  return (
    <Section title="Difficulty">
      {examples.map((example) => (
        <ChoiceCard
          key={example.difficulty}
          title={DIFFICULTY_NAMES[example.difficulty]}
          detail={`${plural(PROBLEMS_IN_A_ROW[example.difficulty], 'problem')} like this`}
          badge={<Sum problem={example} variant="bar" />}
          chosen={example.difficulty === draft.difficulty}
          onChoose={() => {
            revise({ difficulty: example.difficulty });
            setExamples(drawExamples);
          }}
        />
      ))}
      <Type variant="small">Difficulty changes math only.</Type>
    </Section>
  );
}
