import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StreakCelebration } from '../components/Streak/StreakCelebration';
import { usePhotoQueue } from '../hooks/usePhotoQueue';
import { useWaterReminders } from '../hooks/useWaterReminders';
import { AddToDayScreen } from '../screens/AddToDayScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { CustomFoodScreen } from '../screens/CustomFoodScreen';
import { DayScreen } from '../screens/DayScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { EditTargetsScreen } from '../screens/EditTargetsScreen';
import { FamilyRecipeScreen } from '../screens/FamilyRecipeScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { MealDetailScreen } from '../screens/MealDetailScreen';
import { MyFoodsScreen } from '../screens/MyFoodsScreen';
import { PortionSizesScreen } from '../screens/PortionSizesScreen';
import { QuickAddScreen } from '../screens/QuickAddScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen';
import { WeightsScreen } from '../screens/WeightsScreen';
import type { MainStackParamList } from './navigation.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** A separate component, so that these subscriptions do not render the navigator again. */
function BackgroundTasks(): null {
  usePhotoQueue();
  useWaterReminders();
  return null;
}

export function MainNavigator(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="AddToDay" component={AddToDayScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
        <Stack.Screen name="MealDetail" component={MealDetailScreen} />
        <Stack.Screen name="MyFoods" component={MyFoodsScreen} />
        <Stack.Screen name="CustomFood" component={CustomFoodScreen} />
        <Stack.Screen name="FamilyRecipe" component={FamilyRecipeScreen} />
        <Stack.Screen name="Weights" component={WeightsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="EditTargets" component={EditTargetsScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="PortionSizes" component={PortionSizesScreen} />
        <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      </Stack.Navigator>
      <BackgroundTasks />
      <StreakCelebration />
    </>
  );
}
