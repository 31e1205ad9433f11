import { StyleSheet } from 'react-native';
import { SOUNDS, type SoundGroup, type SoundId } from '@shared/sounds';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { ChoiceCard } from '@/components/Choice';
import { radii } from '@/constants/tokens';
import { useSoundPreview } from '@/hooks/useSoundPreview';

const GROUPS: Record<SoundGroup, string> = { gentle: 'Gentle', lively: 'Lively', harsh: 'Harsh' };

interface Props {
  chosenId: SoundId | null;
  onChoose(id: SoundId): void;
}

export function SoundList({ chosenId, onChoose }: Props) {
  const { playingId, toggle } = useSoundPreview();
  return Object.entries(GROUPS).map(([group, title]) => (
    <Section key={group} title={title}>
      {SOUNDS.filter((sound) => sound.group === group).map(({ id, name, description }) => (
        <ChoiceCard
          key={id}
          title={name}
          detail={description}
          chosen={id === chosenId}
          onChoose={() => onChoose(id)}
          accessory={
            <Button
              compact
              iconOnly
              kind={id === playingId ? 'primary' : 'tinted'}
              icon={id === playingId ? 'square' : 'play'}
              label={`${id === playingId ? 'Stop' : 'Preview'} ${name}`}
              onPress={() => toggle(id)}
              style={styles.round}
            />
          }
        />
      ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.round },
});
