import type { CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { LogButton } from './LogButton';

const BULLET = '• ';
const SOURCE_PREFIX = 'Main source:';

interface ReplyLineProps {
  line: string;
  /** The loggable meal that `line` lists. */
  suggestion: CoachSuggestion | undefined;
}

export function ReplyLine({ line, suggestion }: ReplyLineProps): ReactElement {
  if (suggestion) {
    const colonIndex = line.lastIndexOf(':');
    return (
      <Card variant="item">
        <AppText variant="rowTitle">{line.slice(BULLET.length, colonIndex)}</AppText>
        <Row>
          <AppText variant="detail" color="calories" fill>
            {line.slice(colonIndex + 1).trim()}
          </AppText>
          <LogButton suggestion={suggestion} />
        </Row>
      </Card>
    );
  }
  if (line.startsWith(BULLET)) {
    return (
      <Row gap="xs" align="flex-start">
        <AppText color="primary" aria-hidden>
          •
        </AppText>
        <AppText selectable fill>
          {line.slice(BULLET.length)}
        </AppText>
      </Row>
    );
  }
  return line.startsWith(SOURCE_PREFIX) ? (
    <AppText variant="caption" color="textSecondary">
      {line}
    </AppText>
  ) : (
    <AppText selectable>{line}</AppText>
  );
}
