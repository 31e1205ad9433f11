import { useState } from 'react';
import { MAX_LENGTH } from '@shared/limits';
import { Button } from '@/components/Button';
import { Middle } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Inline } from '@/components/layout';
import { Mark } from '@/components/Mark';
import { Notice, Problem } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { hasProblems, useSignInActions, type FormProblems } from '@/hooks/account';
import { useApp } from '@/hooks/app';
import { useTask } from '@/hooks/useTask';

const SUBMIT_LABELS = {
  signIn: 'Sign in',
  signUp: 'Create account',
  resetPassword: 'Send reset link',
};
const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

type Mode = keyof typeof SUBMIT_LABELS;

export function SignInScreen() {
  const actions = useSignInActions();
  const { providers } = useApp().services.platformSignIn;
  const { run, busy, outcome: problems, clear } = useTask<FormProblems>();
  const [mode, setMode] = useState<Mode>('signIn');
  const [form, setForm] = useState({ name: '', email: '', password: '' });
  const [showsPassword, setShowsPassword] = useState(false);

  const submit = () => run(() => actions[mode](form));
  const fieldFor = (name: keyof typeof form) => ({
    value: form[name],
    problem: problems?.[name],
    onChangeText: (text: string) => setForm((former) => ({ ...former, [name]: text })),
    onSubmitEditing: submit,
  });
  const linkTo = (next: Mode, label: string) => (
    <Button
      compact
      kind="quiet"
      tone="action"
      label={label}
      onPress={() => {
        setMode(next);
        clear();
      }}
    />
  );

  return (
    <Page>
      <Middle>
        <Mark size={96} />
        <Type role="heading" variant="time">
          Twinbell
        </Type>
        <Type center tone="secondary">
          The alarm that gets you both up.
        </Type>
      </Middle>
      {mode === 'signUp' && (
        <Field
          {...fieldFor('name')}
          label="Display name"
          autoComplete="given-name"
          limit={MAX_LENGTH.displayName}
        />
      )}
      <Field
        {...fieldFor('email')}
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      {mode !== 'resetPassword' && (
        <Field
          {...fieldFor('password')}
          label="Password"
          secureTextEntry={!showsPassword}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          accessory={
            <Button
              compact
              iconOnly
              kind="quiet"
              icon={showsPassword ? 'eye-off' : 'eye'}
              label={showsPassword ? 'Hide password' : 'Show password'}
              onPress={() => setShowsPassword(!showsPassword)}
            />
          }
        />
      )}
      <Problem text={problems?.form} />
      {mode === 'resetPassword' && problems && !hasProblems(problems) && (
        <Notice
          icon="mail"
          tone="awake"
          title="Check your inbox"
          detail="If that address has an account, a reset link is on its way."
        />
      )}
      <Button label={SUBMIT_LABELS[mode]} busy={busy} onPress={submit} />
      {mode === 'signIn' &&
        providers.map((provider) => (
          <Button
            key={provider}
            kind="plain"
            label={`Continue with ${PROVIDER_NAMES[provider]}`}
            onPress={() => run(() => actions.signInWithProvider(provider))}
          />
        ))}
      <Inline wrap center>
        {mode === 'signIn'
          ? linkTo('signUp', 'Create an account')
          : linkTo('signIn', 'Back to sign-in')}
        {mode === 'signIn' && linkTo('resetPassword', 'Forgot password?')}
      </Inline>
    </Page>
  );
}
