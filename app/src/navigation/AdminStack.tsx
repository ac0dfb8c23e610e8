import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { SharedRoutes } from './routes';
import { STACK_OPTIONS, sharedScreens } from './sharedScreens';

export type AdminRoutes = SharedRoutes;

const Stack = createNativeStackNavigator<AdminRoutes>();

export default function AdminStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {sharedScreens}
    </Stack.Navigator>
  );
}
