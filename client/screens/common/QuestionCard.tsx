import { Card } from '@/components/Card';
import { Type } from '@/components/Type';

export function QuestionCard({ author, question }: { author: string; question: string }) {
  return (
    <Card hero tone="partner">
      <Type variant="caption" tone="partner">{`${author} asks`}</Type>
      <Type variant="title">{question}</Type>
    </Card>
  );
}
