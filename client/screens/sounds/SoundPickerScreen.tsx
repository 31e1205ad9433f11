import { drawSurpriseSounds } from '@shared/alarms/sound';
import { soundById } from '@shared/sounds';
import { ChoiceCard } from '@/components/Choice';
import { Page } from '@/components/Page';
import { useApp } from '@/hooks/app';
import { BackHeader } from '../common/BackHeader';
import { useDraft } from '../editor/draft';
import { SoundList } from './SoundList';

export function SoundPickerScreen() {
  const { draft, revise } = useDraft();
  const { random } = useApp().services.chance;
  const isSurprise = draft.surpriseSoundIds !== null;
  return (
    <Page header={<BackHeader title="Sound" />}>
      <ChoiceCard
        icon="shuffle"
        title="Surprise me"
        detail="A different sound for each day of the week"
        chosen={isSurprise}
        onChoose={() => revise({ surpriseSoundIds: drawSurpriseSounds(random) })}
      />
      <SoundList
        chosenId={isSurprise ? null : soundById(draft.soundId).id}
        onChoose={(soundId) => revise({ soundId, surpriseSoundIds: null })}
      />
    </Page>
  );
}
