import { useState } from 'react';
import { MAX_LENGTH } from '@shared/limits';
import type { SavedCode } from '@shared/model/user';
import { cleanLine } from '@shared/text';
import { Button } from '@/components/Button';
import { ChoiceCard } from '@/components/Choice';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Inline } from '@/components/layout';
import { NameDialog } from '@/components/NameDialog';
import { Page } from '@/components/Page';
import { CHALLENGES } from '@/constants/wording';
import { isSameCode, usePreferenceActions } from '@/hooks/preferences';
import { useProfile } from '@/hooks/session';
import { useRoutes } from '@/navigation/routes';
import { BackHeader } from '../common/BackHeader';
import { useDraft } from '../editor/draft';

export function WakeCodesScreen() {
  const routes = useRoutes();
  const { draft, revise } = useDraft();
  const { savedCodes } = useProfile();
  const { saveCode, removeCode } = usePreferenceActions();
  const [renaming, setRenaming] = useState<SavedCode | null>(null);
  const [removing, setRemoving] = useState<SavedCode | null>(null);
  const isChosen = ({ value }: SavedCode) => isSameCode(draft.wakeCodeValue, value);

  function rename(code: SavedCode, name: string) {
    const problem = saveCode({ ...code, name });
    if (!problem && isChosen(code)) revise({ wakeCodeName: cleanLine(name) });
    return problem;
  }

  const footer = (
    <Button icon="camera" label="Scan a new code" onPress={() => routes.navigate('RegisterCode')} />
  );
  return (
    <Page header={<BackHeader title="Wake codes" />} footer={footer}>
      {savedCodes.length === 0 && (
        <EmptyState
          icon={CHALLENGES.getup.icon}
          title="No saved codes"
          detail="Scan any barcode or QR code that lives in another room, such as the toothpaste or the coffee tin."
        />
      )}
      {savedCodes.map((code) => (
        <ChoiceCard
          key={code.value}
          icon="map-pin"
          title={code.name}
          detail={isChosen(code) ? 'Stops this alarm' : 'Tap to use it for this alarm'}
          chosen={isChosen(code)}
          onChoose={() => revise({ wakeCodeValue: code.value, wakeCodeName: code.name })}
        >
          <Inline wrap>
            <Button
              compact
              kind="plain"
              icon="edit-2"
              label="Rename"
              aria-label={`Rename ${code.name}`}
              onPress={() => setRenaming(code)}
            />
            <Button
              compact
              kind="plain"
              icon="trash-2"
              label="Remove"
              aria-label={`Remove ${code.name}`}
              onPress={() => setRemoving(code)}
            />
          </Inline>
        </ChoiceCard>
      ))}
      {renaming && (
        <NameDialog
          title="Rename this code"
          label="Code name"
          initial={renaming.name}
          limit={MAX_LENGTH.codeName}
          onSave={(name) => rename(renaming, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {removing && (
        <Dialog
          destructive
          title={`Remove ${removing.name}?`}
          message="An alarm that already uses it keeps it."
          confirmLabel="Remove"
          onConfirm={() => {
            removeCode(removing.value);
            setRemoving(null);
          }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Page>
  );
}
