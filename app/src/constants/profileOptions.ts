import type { Diet } from '@katori/core/schemas/common.schemas';
import type { Activity, DisplayUnits, Goal, Sex } from '@katori/core/schemas/profile.schemas';
import type { Option } from '../types/option.types';

export const SEX_OPTIONS: readonly Option<Sex>[] = [
  { value: 'female', label: 'Female', icon: 'gender-female' },
  { value: 'male', label: 'Male', icon: 'gender-male' },
];

export const ACTIVITY_OPTIONS: readonly Option<Activity>[] = [
  {
    value: 'sedentary',
    label: 'Sedentary',
    description: 'Mostly sitting, little exercise',
    icon: 'sofa-outline',
  },
  {
    value: 'light',
    label: 'Light',
    description: 'A walk or yoga on 1 to 3 days a week',
    icon: 'walk',
  },
  {
    value: 'moderate',
    label: 'Moderate',
    description: 'Gym or sport on 3 to 5 days a week',
    icon: 'run',
  },
  {
    value: 'active',
    label: 'Active',
    description: 'Hard exercise on 6 or 7 days a week',
    icon: 'dumbbell',
  },
  {
    value: 'very_active',
    label: 'Very active',
    description: 'Physical work, or training twice a day',
    icon: 'weight-lifter',
  },
];

export const GOAL_OPTIONS: readonly Option<Goal>[] = [
  {
    value: 'lose',
    label: 'Lose weight',
    description: 'About half a kilo a week',
    icon: 'trending-down',
  },
  {
    value: 'maintain',
    label: 'Maintain weight',
    description: 'Eat well and stay where you are',
    icon: 'scale-balance',
  },
  {
    value: 'gain',
    label: 'Gain weight',
    description: 'A little extra food every day',
    icon: 'trending-up',
  },
  {
    value: 'muscle',
    label: 'Build muscle',
    description: 'More protein to go with training',
    icon: 'arm-flex-outline',
  },
];

export const DIET_OPTIONS: readonly Option<Diet>[] = [
  {
    value: 'veg',
    label: 'Vegetarian',
    description: 'Dairy, but no egg, meat or fish',
    icon: 'leaf',
  },
  {
    value: 'egg',
    label: 'Eggetarian',
    description: 'Eggs and dairy, but no meat or fish',
    icon: 'egg-outline',
  },
  {
    value: 'nonveg',
    label: 'Non-vegetarian',
    description: 'Chicken, meat or fish too',
    icon: 'food-drumstick-outline',
  },
];

export const WEIGHT_UNIT_OPTIONS: readonly Option<DisplayUnits['weight']>[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];

export const HEIGHT_UNIT_OPTIONS: readonly Option<DisplayUnits['height']>[] = [
  { value: 'cm', label: 'cm' },
  { value: 'ft', label: 'ft, in' },
];

export const VOLUME_UNIT_OPTIONS: readonly Option<DisplayUnits['volume']>[] = [
  { value: 'ml', label: 'ml' },
  { value: 'floz', label: 'fl oz' },
];
