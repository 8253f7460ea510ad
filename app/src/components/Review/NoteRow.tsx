import { MAX_MEAL_TEXT_LENGTH } from '@katori/core/schemas/limits';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { NO_FOOD_IN_TEXT_MESSAGE } from '../../helpers/draft.helper';
import { analyseDraftPhoto } from '../../helpers/photo.helper';
import { useMealRequest } from '../../hooks/useMealRequest';
import type { ReviewDraft } from '../../hooks/useReviewDraft';
import { useServices } from '../../hooks/useServices';
import type { MealDraft } from '../../types/draft.types';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { Icon, type IconName } from '../Icon';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';

const NOTE_KINDS: Record<MealDraft['source'], { label: string; icon: IconName }> = {
  photo: { label: 'Note', icon: 'note-text-outline' },
  voice: { label: 'What we heard', icon: 'microphone-outline' },
  text: { label: 'What you typed', icon: 'keyboard-outline' },
};

function NoteDialog({
  review,
  onClose,
}: {
  review: ReviewDraft;
  onClose: () => void;
}): ReactElement {
  const { draft, updateDraft } = review;
  const services = useServices();
  const request = useMealRequest('Updating the items needs a connection.');
  const [note, setNote] = useState(draft.note);
  const { label } = NOTE_KINDS[draft.source];

  function applyNote(): Promise<void> {
    return request.sendRequest(async signal => {
      const changes = await (draft.source === 'photo'
        ? analyseDraftPhoto(services, { ...draft, note }, signal)
        : services.api.parseText(note, signal));
      if (changes.items.length === 0) {
        return NO_FOOD_IN_TEXT_MESSAGE;
      }
      updateDraft({ ...changes, note });
      onClose();
    });
  }

  return (
    <Dialog
      title={label}
      message="Katori works out the items again, in place of the current list."
      confirmLabel="Update items"
      isBusy={request.isBusy}
      onConfirm={applyNote}
      onCancel={onClose}
    >
      <TextField
        label={label}
        isLabelHidden
        placeholder="3 roti, no ghee"
        autoFocus
        multiline
        maxLength={MAX_MEAL_TEXT_LENGTH}
        value={note}
        error={request.errorMessage}
        onChangeText={setNote}
        style={styles.input}
      />
    </Dialog>
  );
}

/** Shows the photo's note, the transcript or the typed text, and lets the user correct it. */
export function NoteRow({ review }: { review: ReviewDraft }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { source, note } = review.draft;
  const { label, icon } = NOTE_KINDS[source];
  return (
    <>
      <Touchable
        aria-label={note ? `${label}: ${note}. Edit` : 'Add a note'}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <Icon name={icon} color="textSecondary" />
        <AppText
          variant={note ? 'body' : 'detail'}
          weight={note ? 'italic' : 'regular'}
          color="textSecondary"
          numberOfLines={4}
          fill
        >
          {note ? `“${note}”` : 'Add a note, such as “3 roti, no ghee”'}
        </AppText>
        <Icon name="pencil-outline" />
      </Touchable>
      {isEditing && <NoteDialog review={review} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  input: { minHeight: 88, maxHeight: 160 },
});
