import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainStackParamList } from '../navigation/navigation.types';

export function useMainNavigation(): NativeStackNavigationProp<MainStackParamList> {
  return useNavigation();
}
