import { type ReactElement, useEffect, useState } from 'react';
import { showToast } from '../../helpers/toast.helper';
import { useRequest } from '../../hooks/useRequest';
import { Button } from '../Button';
import { FieldError } from '../FieldError';

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ onResend }: { onResend: () => Promise<void> }): ReactElement {
  const { isBusy, errorMessage, runRequest } = useRequest();
  const [sentTime, setSentTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(sentTime);
  // Measured on the clock, because timers pause while the user is in their mail app.
  const elapsedMs = Math.max(currentTime - sentTime, 0);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const timer = isWaiting ? setInterval(() => setCurrentTime(Date.now()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    await onResend();
    setSentTime(Date.now());
    showToast({ tone: 'success', message: 'A new code is on its way.' });
  }

  return (
    <>
      <Button
        label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        variant="link"
        disabled={isWaiting}
        isBusy={isBusy}
        onPress={() => runRequest(resendCode)}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
