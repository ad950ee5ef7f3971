import Folder from 'lucide-react-native/icons/folder';

import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { NO_PROJECTS_MESSAGE } from '../../../constants/projectMessages';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoProjects() {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Folder}
        message={NO_PROJECTS_MESSAGE}
        action={{
          label: 'Choose a calculator',
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    </ScreenScrollView>
  );
}
