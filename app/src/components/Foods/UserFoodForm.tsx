import type { ReactElement, ReactNode } from 'react';
import type { UserFoodEditor } from '../../hooks/useUserFoodEditor';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FormScreen } from '../FormScreen';
import { ListRow } from '../ListRow';

interface UserFoodFormProps {
  kindLabel: string;
  editor: UserFoodEditor;
  isDirty: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function UserFoodForm({
  kindLabel,
  editor,
  isDirty,
  onSave,
  children,
}: UserFoodFormProps): ReactElement {
  const { savedFood } = editor;
  return (
    <FormScreen
      title={`${savedFood ? 'Edit' : 'New'} ${kindLabel}`}
      hasUnsavedChanges={isDirty && !editor.isFinished}
      onSave={onSave}
    >
      {children}
      {savedFood && (
        <>
          <Card variant="item">
            <ListRow
              icon="trash-can-outline"
              title={`Delete this ${kindLabel}`}
              isDestructive
              onPress={() => editor.deleteFood(savedFood)}
            />
          </Card>
          <AppText variant="caption" color="textMuted" align="center">
            Meals that you have already saved stay as they are.
          </AppText>
        </>
      )}
    </FormScreen>
  );
}
