import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AccountScreen from '../screens/account/AccountScreen';
import ProgressScreen from '../screens/analysis/ProgressScreen';
import SubjectsScreen from '../screens/analysis/SubjectsScreen';
import CoachScreen from '../screens/coach/CoachScreen';
import RoleTabs from './RoleTabs';

export default function StudentTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        {
          name: 'Progress',
          label: t('analysis.progress'),
          icon: ChartLine,
          screen: ProgressScreen,
        },
        {
          name: 'Subjects',
          label: t('analysis.subjects'),
          icon: BookOpen,
          screen: SubjectsScreen,
        },
        {
          name: 'Coach',
          label: t('coach.tab'),
          icon: Sparkles,
          screen: CoachScreen,
        },
        {
          name: 'Profile',
          label: t('account.profile'),
          icon: User,
          screen: AccountScreen,
        },
      ]}
    />
  );
}
