import { Button } from './Button';
import { Problem } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Type } from './Type';

interface Props extends Omit<SheetProps, 'centered'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  problem?: string | null;
  onConfirm(): unknown;
}

export function Dialog(props: Props) {
  const { title, message, destructive, busy, problem, onClose, children } = props;
  return (
    <Sheet centered title={title} onClose={onClose}>
      {message !== undefined && <Type tone="secondary">{message}</Type>}
      {children}
      <Problem text={problem} />
      <Button
        label={props.confirmLabel}
        tone={destructive ? 'danger' : 'action'}
        busy={busy}
        onPress={props.onConfirm}
      />
      <Button kind="plain" label={props.cancelLabel ?? 'Cancel'} onPress={onClose} />
    </Sheet>
  );
}
