import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** The header button and Android's back button dispatch GO_BACK; the iOS gesture dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before going back from a screen with unsaved changes. After saving, leave with `popTo` or
 * `popToTop`, which are not intercepted.
 */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) {
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
