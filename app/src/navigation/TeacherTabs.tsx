import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RiskScreen from '../screens/teacher/RiskScreen';
import StudentsScreen from '../screens/teacher/StudentsScreen';
import UploadsScreen from '../screens/upload/UploadsScreen';
import RoleTabs from './RoleTabs';

export default function TeacherTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        {
          name: 'Students',
          label: t('teacher.students.tab'),
          icon: Users,
          screen: StudentsScreen,
        },
        {
          name: 'Risk',
          label: t('teacher.risk.tab'),
          icon: TriangleAlert,
          screen: RiskScreen,
        },
        {
          name: 'Upload',
          label: t('upload.tab'),
          icon: Upload,
          screen: UploadsScreen,
        },
      ]}
    />
  );
}
