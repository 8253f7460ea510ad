import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';

const STEP_NAMES = [
  'Sex',
  'BirthYear',
  'Height',
  'Weight',
  'Activity',
  'Goal',
  'Diet',
  'Targets',
] as const;

export type OnboardingParamList = Record<(typeof STEP_NAMES)[number], undefined>;

interface OnboardingStep {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  openNextStep: () => void;
  openPreviousStep: () => void;
}

export function useOnboardingStep(): OnboardingStep {
  const navigation = useNavigation<NativeStackNavigationProp<OnboardingParamList>>();
  const stepNumber = STEP_NAMES.indexOf(useRoute<RouteProp<OnboardingParamList>>().name) + 1;
  return {
    stepNumber,
    stepCount: STEP_NAMES.length,
    openNextStep: () => {
      Keyboard.dismiss();
      navigation.navigate(STEP_NAMES[stepNumber] ?? 'Targets');
    },
    openPreviousStep: () => navigation.goBack(),
  };
}
