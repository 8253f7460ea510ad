import { CODE_LIFETIME_MINUTES, type CodeDelivery } from '@katori/core/schemas/account.schemas';
import { type ReactElement, useState } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { Notice } from '../Notice';
import { AddressForm } from './AddressForm';
import { CodeForm, type CodeFormValues } from './CodeForm';
import { ResendCodeButton } from './ResendCodeButton';

interface OneTimeCodeFlowProps {
  introduction: string;
  initialAddress: string;
  onAddressChange?: (address: string) => void;
  acceptsPhone?: boolean;
  asksForPassword?: boolean;
  submitLabel: string;
  requestCode: (address: string) => Promise<CodeDelivery>;
  submitCode: (values: CodeFormValues & { address: string }) => Promise<void>;
}

/** Asks for an address, sends a code to it, then asks for that code. */
export function OneTimeCodeFlow({
  introduction,
  initialAddress,
  onAddressChange,
  acceptsPhone = false,
  asksForPassword = false,
  submitLabel,
  requestCode,
  submitCode,
}: OneTimeCodeFlowProps): ReactElement {
  const [address, setAddress] = useState(initialAddress);
  const [delivery, setDelivery] = useState<CodeDelivery>();

  async function sendCode(recipientAddress: string): Promise<void> {
    setDelivery(await requestCode(recipientAddress));
    setAddress(recipientAddress);
  }

  if (!delivery) {
    return (
      <Column gap="lg">
        <AppText color="textSecondary">{introduction}</AppText>
        <AddressForm
          initialAddress={address}
          acceptsPhone={acceptsPhone}
          onAddressChange={onAddressChange}
          onSubmit={sendCode}
        />
      </Column>
    );
  }
  return (
    <Column gap="lg">
      <AppText color="textSecondary">
        Enter the code sent to <AppText weight="semibold">{address}</AppText>. It works for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      {delivery.isDelayed && (
        <Notice
          tone="warning"
          message="We couldn't send the code yet and are still trying. It may take a few minutes."
        />
      )}
      <CodeForm
        asksForPassword={asksForPassword}
        submitLabel={submitLabel}
        onSubmit={values => submitCode({ ...values, address })}
      />
      <Column>
        <ResendCodeButton onResend={() => sendCode(address)} />
        <Button
          label={address.includes('@') ? 'Use another address' : 'Use another number'}
          variant="link"
          onPress={() => setDelivery(undefined)}
        />
      </Column>
    </Column>
  );
}
