import type { CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { showToast } from '../../helpers/toast.helper';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Row';
import { Bubble } from './Bubble';
import { LogButton } from './LogButton';
import { ReplyLine } from './ReplyLine';

const HELPLINE_PATTERN = /\b14416\b|\bcall 112\b/gi;

function listHelplineNumbers(text: string): string[] {
  return [...new Set(text.match(HELPLINE_PATTERN)?.map(match => match.replace(/\D/g, '')))];
}

function dialNumber(phoneNumber: string): void {
  Linking.openURL(`tel:${phoneNumber}`).catch(() =>
    showToast({
      tone: 'error',
      message: `This device can't make calls. Dial ${phoneNumber} from a phone.`,
    }),
  );
}

/** A title follows the bullet or a meal name and its dash, and ends before its weight or figures. */
function isListedIn(line: string, { title }: CoachSuggestion): boolean {
  const entry = line.replace(/^• (\w+ – )?/, '');
  return entry !== line && (entry.startsWith(`${title}:`) || entry.startsWith(`${title} (`));
}

export function ReplyBubble({ message }: { message: CoachMessage }): ReactElement {
  const { text, suggestions = [] } = message;
  const lines = text.split(/\n+/);
  const disclaimer = lines.length > 1 ? lines.pop() : undefined;
  const unlistedSuggestions = suggestions.filter(
    suggestion => !lines.some(line => isListedIn(line, suggestion)),
  );

  return (
    <Bubble sender="assistant">
      {lines.map((line, index) => (
        <ReplyLine
          key={index}
          line={line}
          suggestion={suggestions.find(suggestion => isListedIn(line, suggestion))}
        />
      ))}
      {unlistedSuggestions.map(suggestion => (
        <Row key={suggestion.title}>
          <LogButton suggestion={suggestion} />
        </Row>
      ))}
      {listHelplineNumbers(text).map(phoneNumber => (
        <Button
          key={phoneNumber}
          label={`Call ${phoneNumber}`}
          icon="phone"
          onPress={() => dialNumber(phoneNumber)}
        />
      ))}
      {disclaimer !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {disclaimer}
        </AppText>
      )}
    </Bubble>
  );
}
