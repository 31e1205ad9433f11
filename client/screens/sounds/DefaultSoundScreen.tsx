import { soundById } from '@shared/sounds';
import { Page } from '@/components/Page';
import { Type } from '@/components/Type';
import { usePreferenceActions } from '@/hooks/preferences';
import { useProfile } from '@/hooks/session';
import { BackHeader } from '../common/BackHeader';
import { SoundList } from './SoundList';

export function DefaultSoundScreen() {
  const { setPreferences } = usePreferenceActions();
  const { id } = soundById(useProfile().defaultSoundId);
  return (
    <Page header={<BackHeader title="Default sound" />}>
      <Type center variant="small">
        New alarms start with this sound.
      </Type>
      <SoundList chosenId={id} onChoose={(defaultSoundId) => setPreferences({ defaultSoundId })} />
    </Page>
  );
}
