import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '../../components';

/** Asks before the screen closes with unsaved changes, by whatever button or gesture. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
