import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeDigits } from '@katori/core/numbers/digits';
import { emailSchema, phoneSchema } from '@katori/core/schemas/account.schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRequest } from '../../hooks/useRequest';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { EmailField } from './EmailField';

const emailFormSchema = z.object({ address: emailSchema });

const emailOrPhoneFormSchema = z.object({
  address: z
    .string()
    .overwrite(
      text =>
        emailSchema.safeParse(text).data ?? phoneSchema.safeParse(normalizeDigits(text)).data ?? '',
    )
    .min(1, 'Enter an e-mail address like name@example.com, or a 10-digit mobile number.'),
});

interface AddressFormProps {
  initialAddress: string;
  acceptsPhone: boolean;
  onAddressChange?: (address: string) => void;
  /** Receives the normalised e-mail address or phone number. */
  onSubmit: (address: string) => Promise<void>;
}

export function AddressForm({
  initialAddress,
  acceptsPhone,
  onAddressChange,
  onSubmit,
}: AddressFormProps): ReactElement {
  const { isBusy, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(acceptsPhone ? emailOrPhoneFormSchema : emailFormSchema),
    defaultValues: { address: initialAddress },
  });
  const submitForm = handleSubmit(({ address }) => runRequest(() => onSubmit(address)));
  return (
    <>
      <EmailField
        control={control}
        name="address"
        label={acceptsPhone ? 'E-mail or mobile number' : 'E-mail'}
        enterKeyHint="send"
        onChangeText={onAddressChange}
        onSubmitEditing={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label="Send code" size="large" isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
