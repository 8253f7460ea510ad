import { getYear } from '@katori/core/body/age';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import type { OnboardingParamList } from '../hooks/useOnboardingStep';
import { useToday } from '../hooks/useToday';
import { BirthYearStep } from '../screens/onboarding/BirthYearStep';
import { ChoiceStep } from '../screens/onboarding/ChoiceStep';
import { HeightStep } from '../screens/onboarding/HeightStep';
import { TargetsStep } from '../screens/onboarding/TargetsStep';
import { WeightStep } from '../screens/onboarding/WeightStep';
import type { OnboardingAnswers, OnboardingStepProps } from '../types/onboarding.types';

const Stack = createNativeStackNavigator<OnboardingParamList>();

function isComplete(answers: OnboardingAnswers): answers is Required<OnboardingAnswers> {
  return Boolean(answers.sex && answers.activity && answers.goal && answers.diet);
}

export function OnboardingNavigator(): ReactElement {
  const today = useToday();
  const [answers, setAnswers] = useState<OnboardingAnswers>({
    birthYear: getYear(today) - 30,
    heightCm: 165,
    weightKg: 65,
    units: { weight: 'kg', height: 'cm', volume: 'ml' },
  });
  const stepProps: OnboardingStepProps = {
    answers,
    onAnswer: newAnswers => setAnswers(current => ({ ...current, ...newAnswers })),
  };
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Sex">{() => <ChoiceStep field="sex" {...stepProps} />}</Stack.Screen>
      <Stack.Screen name="BirthYear">{() => <BirthYearStep {...stepProps} />}</Stack.Screen>
      <Stack.Screen name="Height">{() => <HeightStep {...stepProps} />}</Stack.Screen>
      <Stack.Screen name="Weight">{() => <WeightStep {...stepProps} />}</Stack.Screen>
      <Stack.Screen name="Activity">
        {() => <ChoiceStep field="activity" {...stepProps} />}
      </Stack.Screen>
      <Stack.Screen name="Goal">{() => <ChoiceStep field="goal" {...stepProps} />}</Stack.Screen>
      <Stack.Screen name="Diet">{() => <ChoiceStep field="diet" {...stepProps} />}</Stack.Screen>
      <Stack.Screen name="Targets">
        {() => isComplete(answers) && <TargetsStep answers={answers} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
