import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { characterCount, cleanLine } from '@shared/text';
import { colors, radii, space } from '@/constants/tokens';
import { Column, Inline } from './layout';
import { Problem } from './Notice';
import { Type, variants } from './Type';

interface Props extends TextInputProps {
  label: string;
  value: string;
  problem?: string | null;
  /** Counts up to a limit. Text past it is kept and marked, never cut off. */
  limit?: number;
  accessory?: ReactNode;
}

export function Field({ label, problem, limit, accessory, style, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  const length = limit === undefined ? 0 : characterCount(cleanLine(input.value));
  const shown = limit !== undefined && length > limit ? `Use up to ${limit} characters.` : problem;
  return (
    <Column gap="xs">
      <Inline>
        <Type fill variant="label" tone="secondary">
          {label}
        </Type>
        {length > 0 && <Type variant="small">{`${length}/${limit}`}</Type>}
      </Inline>
      <Inline style={[styles.box, focused && styles.focused, Boolean(shown) && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.action}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[variants.body, styles.input, style]}
        />
        {accessory}
      </Inline>
      <Problem text={shown} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
