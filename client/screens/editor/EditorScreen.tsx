import { useState } from 'react';
import { MAX_LENGTH } from '@shared/limits';
import { soundById } from '@shared/sounds';
import { Button } from '@/components/Button';
import { Capsule } from '@/components/Capsule';
import { Section } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import { Page } from '@/components/Page';
import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { useAlarmActions } from '@/hooks/alarms';
import { useApp } from '@/hooks/app';
import { useWakeActions } from '@/hooks/wake';
import { useRoutes } from '@/navigation/routes';
import { ChallengeGroup } from './ChallengeGroup';
import { DayPicker } from './DayPicker';
import { useDraft } from './draft';
import { SnoozeGroup } from './SnoozeGroup';
import { NOT_A_TIME, TimePicker } from './TimePicker';

export function EditorScreen() {
  const routes = useRoutes();
  const { toast } = useApp();
  const { draft, stored, revise, finish } = useDraft();
  const { accepted, askToRing, saveAlarm, deleteAlarm, draftAlarm } = useAlarmActions();
  const { startTestRing } = useWakeActions();
  const [isTimeValid, setTimeValid] = useState(true);
  const [isDeleting, setDeleting] = useState(false);

  function save() {
    if (!isTimeValid) return toast(NOT_A_TIME);
    // A deletion on another phone is final for that id, so this work is saved as a new alarm.
    const wasDeleted = !stored && draft.updatedAt > 0;
    if (!accepted(saveAlarm(wasDeleted ? { ...draft, id: draftAlarm().id } : draft))) return;
    finish();
    void askToRing();
  }
  function confirmDelete() {
    setDeleting(false);
    if (accepted(deleteAlarm(draft.id))) finish();
  }
  function pickTime(time: string | null) {
    setTimeValid(time !== null);
    if (time) revise({ time });
  }

  const header = (
    <Capsule
      center
      title={stored ? 'Edit alarm' : 'New alarm'}
      left={<Button compact kind="quiet" label="Cancel" onPress={routes.goBack} />}
      right={<Button compact label="Save" onPress={save} />}
    />
  );
  return (
    <Page header={header}>
      <TimePicker initial={draft.time} onChange={pickTime} />
      <DayPicker
        days={draft.repeatDays}
        onChange={(repeatDays) => revise({ repeatDays })}
        time={isTimeValid ? draft.time : null}
      />
      <Field
        label="Label"
        placeholder="Flight, gym, school run"
        limit={MAX_LENGTH.label}
        value={draft.label}
        onChangeText={(label) => revise({ label })}
      />
      <ChallengeGroup />
      <Section title="Sound">
        <RowGroup>
          <Row
            icon="music"
            label="Sound"
            value={draft.surpriseSoundIds ? 'Surprise me' : soundById(draft.soundId).name}
            onPress={() => routes.navigate('Sounds')}
          />
          <SwitchRow
            icon="smartphone"
            label="Vibrate"
            value={draft.vibrate}
            onChange={(vibrate) => revise({ vibrate })}
          />
          <Row
            icon="volume-2"
            label="Test ring"
            onPress={() => startTestRing({ ...draft, label: '' })}
          />
        </RowGroup>
      </Section>
      <SnoozeGroup />
      <Section title="Sharing">
        <RowGroup>
          <SwitchRow
            icon="heart"
            tone="partner"
            label="Share with partner"
            detail="They see when it rings and when you are up."
            value={draft.shareWithPartner}
            onChange={(shareWithPartner) => revise({ shareWithPartner })}
          />
        </RowGroup>
      </Section>
      {stored && (
        <Button
          kind="tinted"
          tone="cost"
          icon="trash-2"
          label="Delete alarm"
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && (
        <Dialog
          destructive
          title="Delete this alarm?"
          message="Its past mornings stay in Activity."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
