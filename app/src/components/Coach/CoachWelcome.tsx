import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { QuestionChips } from './QuestionChips';

const STARTER_QUESTIONS = [
  'How much protein today?',
  'What should I eat next?',
  'How was my week?',
  'Roti or rice?',
  'Plan my meals for a day',
  'Ek samose me kitni calorie?',
];

interface CoachWelcomeProps {
  disabled: boolean;
  onAsk: (question: string) => void;
}

export function CoachWelcome({ disabled, onAsk }: CoachWelcomeProps): ReactElement {
  return (
    <Column gap="md" style={styles.frame}>
      <View style={styles.emblem}>
        <Icon name="creation" size={32} />
      </View>
      <AppText role="heading" variant="title" color="primary" align="center">
        Ask me about your food
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center">
        I know your diary and your goal. Type in English, Hinglish or हिन्दी.
      </AppText>
      <QuestionChips
        questions={STARTER_QUESTIONS}
        justify="center"
        disabled={disabled}
        onAsk={onAsk}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center' },
  emblem: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
});
