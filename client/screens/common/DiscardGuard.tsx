import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { useRoutes } from '@/navigation/routes';

/** Asks before the screen closes over unsaved work, by button, gesture or link. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const routes = useRoutes();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      destructive
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setLeaving(null);
        routes.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
