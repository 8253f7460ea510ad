import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { Row } from '../Row';

interface QuestionChipsProps {
  questions: readonly string[];
  justify: 'center' | 'flex-end';
  disabled: boolean;
  onAsk: (question: string) => void;
}

export function QuestionChips({
  questions,
  justify,
  disabled,
  onAsk,
}: QuestionChipsProps): ReactElement {
  return (
    <Row wrap gap="xs" justify={justify}>
      {questions.map(question => (
        <Chip key={question} label={question} disabled={disabled} onPress={() => onAsk(question)} />
      ))}
    </Row>
  );
}
