import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choice';
import { Field } from '@/components/Field';
import { Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import type { Twinbell } from '@/flows/app';
import { TEST_LOGINS } from '../logins';
import { BEHAVIOURS, controls } from '../standIns/controls';
import { tray } from '../standIns/notificationCentre';
import { firePush } from '../standIns/push';
import { reverse } from '../standIns/store';

const TITLES = {
  store: 'Store',
  push: 'Push',
  notifications: 'Notification permission (browser)',
  signIn: 'Google and Apple sign-in',
};

export function Panel({ app }: { app: Twinbell }) {
  const current = useStore(controls);
  const { pending, shown } = useStore(tray);
  const userId = useStore(app.state, (state) => state.session?.login.userId);
  const reversal = (action: 'lapse' | 'refund', label: string) => (
    <Button
      compact
      kind="plain"
      label={label}
      disabled={!userId}
      onPress={() =>
        reverse(action, userId ?? '').catch((error: Error) => app.toast(error.message))
      }
    />
  );
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {TEST_LOGINS.map(({ email, password }) => (
        <Type selectable key={email} variant="small">{`Test login: ${email} / ${password}`}</Type>
      ))}
      <Type variant="small">{`Notifications: ${Object.keys(pending).length} armed, ${shown.length} shown`}</Type>
      <Inline wrap>
        {reversal('lapse', 'Lapse Pro')}
        {reversal('refund', 'Refund last purchase')}
        <Button
          compact
          kind="plain"
          label="Fire a push"
          onPress={() => firePush({ title: 'Sam', body: 'A test nudge.', sentAt: Date.now() })}
        />
      </Inline>
      {(Object.keys(BEHAVIOURS) as (keyof typeof BEHAVIOURS)[]).map((name) => (
        <Section key={name} title={TITLES[name]}>
          <Segmented<string>
            label={TITLES[name]}
            options={BEHAVIOURS[name]}
            value={current[name]}
            nameOf={String}
            onChange={(behaviour) => controls.setState({ [name]: behaviour })}
          />
        </Section>
      ))}
      <Field
        label="Store, Google and Apple account"
        autoCapitalize="none"
        value={current.owner}
        onChangeText={(owner) => controls.setState({ owner })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { height: 240 },
  content: { gap: space.sm, padding: space.md },
});
