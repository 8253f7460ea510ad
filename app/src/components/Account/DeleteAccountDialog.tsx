import { type ReactElement, useState } from 'react';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequest } from '../../hooks/useRequest';
import { deleteAccount } from '../../store/sessionThunks';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isBusy, errorMessage, runRequest } = useRequest();
  const [typedText, setTypedText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  function handleConfirm(): void {
    setWasSubmitted(true);
    if (isConfirmed) {
      void runRequest(async () => {
        await dispatch(deleteAccount());
        showToast({ tone: 'success', message: 'Your account and its data were deleted.' });
      });
    }
  }

  if (!isOnline && !isBusy) {
    return (
      <Dialog
        title="You're offline"
        message="Deleting your account needs a connection. Reconnect and try again."
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={onClose}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Delete your account?"
      message="Your profile, meals, photos, water, weights and coach messages are erased at once. This can't be undone, so export your data first if you want a copy."
      confirmLabel="Delete"
      cancelLabel={isBusy ? null : 'Cancel'}
      isDestructive
      isBusy={isBusy}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        error={wasSubmitted && !isConfirmed ? `Type the word ${CONFIRMATION_WORD}.` : errorMessage}
      />
    </Dialog>
  );
}
