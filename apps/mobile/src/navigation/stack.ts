/** The one stack navigator, which both roots fill with their own screens. */
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

export interface StackProps {
  options: NativeStackNavigationOptions;
}
