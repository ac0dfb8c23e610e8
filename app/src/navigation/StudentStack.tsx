import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { SharedRoutes } from './routes';
import { STACK_OPTIONS, sharedScreens } from './sharedScreens';
import StudentTabs from './StudentTabs';

const Stack = createNativeStackNavigator<SharedRoutes & { Home: undefined }>();

export default function StudentStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={StudentTabs} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
