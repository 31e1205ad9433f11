import { StyleSheet } from 'react-native';
import { termsOf, type Operator, type Problem } from '@shared/challenges/math';
import type { TypeVariant } from '@/constants/tokens';
import { Inline } from './layout';
import { Type } from './Type';

const SPOKEN: Record<Operator, string> = { '+': 'plus', '×': 'times', '−': 'minus' };

export const spokenProblem = (problem: Problem): string =>
  termsOf(problem)
    .map((term) => (typeof term === 'number' ? term : SPOKEN[term]))
    .join(' ');

export function Sum({ problem, variant }: { problem: Problem; variant: TypeVariant }) {
  return (
    <Inline accessible center gap="xs" role="math" aria-label={spokenProblem(problem)}>
      {termsOf(problem).map((term, place) => (
        <Type
          key={place}
          variant={variant}
          tone={typeof term === 'number' ? 'text' : 'action'}
          style={variant === 'hero' && styles.tight}
        >
          {term}
        </Type>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The longest problem must fit the narrowest phone.
  tight: { letterSpacing: -1.5 },
});
