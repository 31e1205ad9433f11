import { useState } from 'react';
import { MAX_LENGTH } from '@shared/limits';
import { cleanLine } from '@shared/text';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { feel } from '@/components/feel';
import { NameDialog } from '@/components/NameDialog';
import { Page } from '@/components/Page';
import { Scanner } from '@/components/Scanner';
import { Type } from '@/components/Type';
import { CAMERA_FAULTS } from '@/constants/wording';
import { useApp } from '@/hooks/app';
import { isSameCode, usePreferenceActions } from '@/hooks/preferences';
import { useRoutes } from '@/navigation/routes';
import { BackHeader } from '../common/BackHeader';
import { useDraft } from '../editor/draft';

export function RegisterCodeScreen() {
  const routes = useRoutes();
  const { revise } = useDraft();
  const { saveCode } = usePreferenceActions();
  const { notifier } = useApp().services;
  // A misread saved tonight could not be scanned tomorrow, so a value must come twice in a row.
  const [reading, setReading] = useState<{ value: string; isConfirmed: boolean } | null>(null);

  function read(value: string) {
    if (reading?.isConfirmed || value === '') return;
    const isConfirmed = isSameCode(reading?.value ?? null, value);
    if (isConfirmed) feel.right();
    setReading({ value, isConfirmed });
  }
  function save(value: string, name: string) {
    const problem = saveCode({ value, name });
    if (problem) return problem;
    revise({ wakeCodeValue: value, wakeCodeName: cleanLine(name) });
    routes.popTo('Form');
    return null;
  }

  return (
    <Page header={<BackHeader title="New wake code" />}>
      <Scanner
        tone={reading ? 'awake' : 'action'}
        onScan={read}
        fallback={(fault) => (
          <EmptyState
            icon="camera-off"
            title={CAMERA_FAULTS[fault]}
            detail="A wake code can only be scanned, never typed."
          >
            {fault === 'denied' && (
              <Button role="link" label="Open settings" onPress={notifier.openSettings} />
            )}
          </EmptyState>
        )}
      >
        <Type center role="status" tone="secondary">
          {reading
            ? 'Hold still. Reading it once more to be sure.'
            : 'Point the camera at a barcode or QR code, well away from your bed.'}
        </Type>
      </Scanner>
      {reading?.isConfirmed && (
        <NameDialog
          title="Got it. Where is this code?"
          label="Code name"
          initial=""
          placeholder="Bathroom toothpaste"
          limit={MAX_LENGTH.codeName}
          onSave={(name) => save(reading.value, name)}
          onClose={() => setReading(null)}
        />
      )}
    </Page>
  );
}
