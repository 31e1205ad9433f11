import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Share, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Type } from '@/components/Type';
import { useApp } from '@/hooks/app';
import { useClockFormat } from '@/hooks/time';

export function InviteCard({ code, expiresAt }: { code: string; expiresAt: number }) {
  const format = useClockFormat();
  const { toast } = useApp();
  const message = `Wake up with me on Twinbell. My code is ${code}. ${createURL(`invite/${code}`)}`;
  const copy = async () =>
    toast((await setStringAsync(code)) ? 'Code copied.' : 'The code could not be copied.');
  const share = () =>
    Share.share({ message }).catch(() => toast('Sharing would not open. Copy the code instead.'));
  return (
    <Card hero tone="partner">
      <Column center gap="xs">
        <Type variant="caption">Your invite code</Type>
        <Type selectable variant="display" tone="partner" style={styles.code}>
          {code}
        </Type>
        <Type center variant="small">{`Works once, until ${format.dayAndTime(expiresAt)}.`}</Type>
      </Column>
      <Inline wrap>
        <Button
          compact
          kind="tinted"
          tone="partner"
          icon="copy"
          label="Copy"
          onPress={copy}
          style={styles.action}
        />
        <Button
          compact
          tone="partner"
          icon="share"
          label="Share"
          onPress={share}
          style={styles.action}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 8, paddingLeft: 8 },
  action: { flexGrow: 1 },
});
