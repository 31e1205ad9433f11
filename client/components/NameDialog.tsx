import { useState } from 'react';
import { Dialog } from './Dialog';
import { Field } from './Field';

interface Props {
  title: string;
  label: string;
  initial: string;
  placeholder?: string;
  limit: number;
  /** Returns what is wrong with the name, or null once it is saved. */
  onSave(name: string): string | null;
  onClose(): void;
}

export function NameDialog({ title, initial, onSave, onClose, ...field }: Props) {
  const [name, setName] = useState(initial);
  const [problem, setProblem] = useState<string | null>(null);
  function save() {
    const found = onSave(name);
    setProblem(found);
    if (!found) onClose();
  }
  return (
    <Dialog title={title} confirmLabel="Save name" onConfirm={save} onClose={onClose}>
      <Field
        {...field}
        autoFocus
        value={name}
        problem={problem}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
