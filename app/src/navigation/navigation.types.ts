import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MealDraft, PhotoRequest } from '../types/draft.types';

export type LogMode = 'scan' | 'voice' | 'type';

export type TabParamList = {
  Today: undefined;
  Progress: undefined;
  Log: { mode?: LogMode } | undefined;
  Coach: undefined;
  Settings: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  History: undefined;
  Day: { date: LocalDate };
  AddToDay: { date: LocalDate };
  Camera: PhotoRequest;
  Review: { draft: MealDraft; isSavedMeal?: boolean };
  QuickAdd: { date?: LocalDate };
  MealDetail: { mealId: string; date: LocalDate };
  MyFoods: { date?: LocalDate } | undefined;
  CustomFood: { userFoodId?: string; name?: string } | undefined;
  FamilyRecipe: { userFoodId?: string } | undefined;
  Weights: undefined;
  EditProfile: undefined;
  EditTargets: undefined;
  Reminders: undefined;
  PortionSizes: undefined;
  VerifyEmail: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  MainScreenProps<'Tabs'>
>;
