import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import { signOut } from '../../store/sessionThunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Screen } from '../Screen';

interface OnboardingFrameProps {
  question: string;
  explanation: string;
  continueLabel?: string;
  canContinue?: boolean;
  onContinue: () => void;
  children: ReactNode;
}

export function OnboardingFrame({
  question,
  explanation,
  continueLabel = 'Continue',
  canContinue = true,
  onContinue,
  children,
}: OnboardingFrameProps): ReactElement {
  const dispatch = useAppDispatch();
  const { stepNumber, stepCount, openPreviousStep } = useOnboardingStep();
  const header = (
    <Row style={styles.header}>
      {stepNumber === 1 ? (
        <Button label="Sign out" variant="link" onPress={() => dispatch(signOut())} />
      ) : (
        <Button label="Back" icon="chevron-left" variant="link" onPress={openPreviousStep} />
      )}
      <Column fill>
        <ProgressBar value={stepNumber} max={stepCount} />
      </Column>
      <AppText variant="caption" weight="semibold" color="textMuted">
        {stepNumber} of {stepCount}
      </AppText>
    </Row>
  );
  return (
    <Screen
      header={header}
      footer={
        <Button label={continueLabel} size="large" disabled={!canContinue} onPress={onContinue} />
      }
    >
      <Column gap="sm" style={styles.question}>
        <AppText role="heading" variant="question" align="center">
          {question}
        </AppText>
        <AppText color="textMuted" align="center">
          {explanation}
        </AppText>
      </Column>
      {children}
      <AppText variant="detail" color="textMuted" align="center" style={styles.note}>
        You can change this later.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xxs, paddingRight: spacing.lg },
  question: { paddingVertical: spacing.sm },
  note: { marginTop: 'auto' },
});
