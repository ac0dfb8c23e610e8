import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import Page from '../../components/Page';
import UserBar from '../../components/UserBar';
import { useMe } from '../../hooks/useMe';
import type { SharedRoutes } from '../../navigation/routes';

/** A tab of a teacher or an administrator: their header over a RowList. */
export default function StaffPage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation<NavigationProp<SharedRoutes>>();
  return (
    <Page
      scroll={false}
      header={
        <UserBar
          user={useMe()}
          onOpenAccount={() => navigation.navigate('Account')}
        />
      }
    >
      {children}
    </Page>
  );
}
