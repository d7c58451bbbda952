import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import release from '../../../assets/about/release.json';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useLocalization } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';

export function AboutSection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  return (
    <RowGroup>
      <Row
        icon={Info}
        title={translate('about.title')}
        value={release.version}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
