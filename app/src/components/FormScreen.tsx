import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { InnerHeader } from './InnerHeader';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  hasUnsavedChanges: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({
  title,
  hasUnsavedChanges,
  onSave,
  children,
}: FormScreenProps): ReactElement {
  return (
    <Screen
      header={<InnerHeader title={title} />}
      footer={<Button label="Save" onPress={onSave} />}
    >
      {children}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
