import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { STACK_OPTIONS, sharedScreens } from './sharedScreens';
import type { StaffRoutes } from './staffRoutes';
import TeacherTabs from './TeacherTabs';
import UploadStack from './UploadStack';

const Stack = createNativeStackNavigator<StaffRoutes>();

export default function TeacherStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={TeacherTabs} />
      <Stack.Screen name="NewUpload" component={UploadStack} />
      {sharedScreens}
    </Stack.Navigator>
  );
}
