import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { space, type Tone } from '@/constants/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Type } from './Type';

/** Has a screen reader say the text when it appears, since iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** An error beside the thing that it is about. */
export function Problem({ text, center }: { text: string | null | undefined; center?: boolean }) {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Type role="alert" variant="label" tone="cost" center={center}>
      {text}
    </Type>
  );
}

interface Props extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  onClose?(): void;
}

export function Notice({ icon, tone, title, detail, onClose, children }: Props) {
  return (
    <Card role="status" tone={tone} style={styles.notice}>
      <Inline gap="md">
        <Icon name={icon} tone={tone} size={20} />
        <Column fill>
          <Type variant="strong" tone={tone}>
            {title}
          </Type>
          {detail !== undefined && (
            <Type variant="small" tone="text">
              {detail}
            </Type>
          )}
        </Column>
        {onClose && (
          <Button
            compact
            iconOnly
            kind="quiet"
            icon="x"
            label="Close message"
            onPress={onClose}
            style={styles.close}
          />
        )}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.md },
  close: { marginRight: -space.sm },
});
