import type { ReactElement } from 'react';
import { NO_FOOD_MESSAGE } from '../../helpers/draft.helper';
import { usePhotoDrafts } from '../../hooks/usePhotoDrafts';
import type { MealDraft } from '../../types/draft.types';
import { Button } from '../Button';
import { Card } from '../Card';
import { LoadingState } from '../LoadingState';
import { PhotoFrame } from '../Meal/PhotoFrame';
import { Notice } from '../Notice';
import { Row } from '../Row';

interface AnalysisCardProps {
  draft: MealDraft;
  onType: () => void;
  onRetake: () => void;
  onPostpone: () => void;
}

function AnalysisStatus({ draft, onType, onRetake, onPostpone }: AnalysisCardProps): ReactElement {
  const { retryDraft, discardDraft } = usePhotoDrafts();
  if (draft.status === 'failed') {
    return (
      <>
        <Notice
          tone="error"
          title="The photo wasn’t analysed"
          message={draft.failureMessage ?? ''}
        />
        <Row align="stretch">
          <Button label="Keep for later" variant="soft" fill onPress={onPostpone} />
          <Button label="Retry" icon="refresh" fill onPress={() => retryDraft(draft.id)} />
        </Row>
      </>
    );
  }
  if (draft.status === 'review' && draft.items.length === 0) {
    return (
      <>
        <Notice tone="warning" message={NO_FOOD_MESSAGE} />
        <Row align="stretch">
          <Button
            label="Type it"
            icon="keyboard-outline"
            variant="soft"
            fill
            onPress={() => discardDraft(draft.id).then(onType)}
          />
          <Button
            label="Try again"
            icon="camera"
            fill
            onPress={() => discardDraft(draft.id).then(onRetake)}
          />
        </Row>
      </>
    );
  }
  return (
    <>
      <LoadingState message="Analysing your plate…" />
      <Button label="Review it later" variant="link" onPress={onPostpone} />
    </>
  );
}

/** The photo that the user is waiting for. */
export function AnalysisCard(props: AnalysisCardProps): ReactElement {
  return (
    <Card>
      <PhotoFrame meal={props.draft} aspectRatio={4 / 3} />
      <AnalysisStatus {...props} />
    </Card>
  );
}
