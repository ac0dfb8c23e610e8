import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LeaveGuard from '../screens/staff/LeaveGuard';
import DetailsScreen from '../screens/upload/DetailsScreen';
import DoneScreen from '../screens/upload/DoneScreen';
import FileScreen from '../screens/upload/FileScreen';
import PreviewScreen from '../screens/upload/PreviewScreen';
import { DraftContext, useNewDraft } from '../screens/upload/useDraft';
import { STACK_OPTIONS } from './sharedScreens';
import type { UploadRoutes } from './staffRoutes';

const Stack = createNativeStackNavigator<UploadRoutes>();

/** The four steps of one upload. Leaving them ends the draft. */
export default function UploadStack(): ReactElement {
  const { t } = useTranslation();
  const draft = useNewDraft();
  return (
    <DraftContext value={draft}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="UploadFile" component={FileScreen} />
        <Stack.Screen name="UploadDetails" component={DetailsScreen} />
        <Stack.Screen name="UploadPreview" component={PreviewScreen} />
        <Stack.Screen name="UploadDone" component={DoneScreen} />
      </Stack.Navigator>
      <LeaveGuard active={draft.file !== null} text={t('upload.leave.text')} />
    </DraftContext>
  );
}
