import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { MessagePage } from '../components/Account/MessagePage';
import { Button } from '../components/Button';
import { StorageVersionError } from '../storage/chunks';

export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  if (error instanceof StorageVersionError) {
    return (
      <MessagePage
        icon="cellphone-arrow-down"
        title="Update Katori"
        message="Your diary was saved by a newer version of the app. Install the update to open it."
      />
    );
  }
  return (
    <MessagePage
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Everything you saved is still there. If this keeps happening, check that this phone has free storage, then close Katori and open it again."
    >
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </MessagePage>
  );
}
