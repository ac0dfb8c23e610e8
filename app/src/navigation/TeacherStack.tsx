import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { SharedRoutes } from './routes';
import { STACK_OPTIONS, sharedScreens } from './sharedScreens';

export type TeacherRoutes = SharedRoutes;

const Stack = createNativeStackNavigator<TeacherRoutes>();

export default function TeacherStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {sharedScreens}
    </Stack.Navigator>
  );
}
