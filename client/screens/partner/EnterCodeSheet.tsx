import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { INVITE_CODE_LENGTH } from '@shared/partner/invite';
import { normalizeInviteCode } from '@shared/text';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Type, variants } from '@/components/Type';
import { typeScale } from '@/constants/tokens';
import { usePartnerActions } from '@/hooks/partnerActions';
import { useTask } from '@/hooks/useTask';

/** Shows just the code of a pasted invitation, and leaves half-typed text alone. */
function tidy(text: string): string {
  const code = normalizeInviteCode(text);
  return code.length === INVITE_CODE_LENGTH ? code : text;
}

export function EnterCodeSheet({ initial, onClose }: { initial: string; onClose(): void }) {
  const { joinInvite, newRequestId } = usePartnerActions();
  const { run, busy, outcome } = useTask();
  const [requestId] = useState(newRequestId);
  const [typed, setTyped] = useState(initial);
  const submit = () =>
    run(
      () => joinInvite(typed, requestId),
      (problem) => problem ?? onClose(),
    );
  return (
    <Sheet title="Enter code" onClose={onClose}>
      <Type tone="secondary">
        You will see each other&apos;s shared alarms, and whether you are up.
      </Type>
      <Field
        autoFocus
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={typeScale.display.maxScale}
        value={typed}
        problem={outcome}
        onChangeText={(text) => setTyped(tidy(text))}
        onSubmitEditing={submit}
        style={[variants.display, styles.code]}
      />
      <Button tone="partner" label="Pair" busy={busy} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 6 },
});
