import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../component/controls/ActionSheet';
import { IconButton } from '../../component/controls/IconButton';
import { useLocalization } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';
import { AddCaseSheet } from './AddCaseSheet';
import { AddLocationSheet } from './AddLocationSheet';

export function AddMenu(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'menu' | 'case' | 'location'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <IconButton
        icon={Plus}
        accessibilityLabel={translate('rack.add.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={translate('common.add')}
          onClose={closeSheet}
          actions={[
            {
              label: translate('rack.add.case'),
              description: translate('rack.add.caseHint'),
              icon: Rows3,
              onPress: () => setOpenSheet('case'),
            },
            {
              label: translate('rack.add.location'),
              description: translate('rack.add.locationHint'),
              icon: MapPin,
              onPress: () => setOpenSheet('location'),
            },
            {
              label: translate('rack.add.device'),
              description: translate('rack.add.deviceHint'),
              icon: HardDrive,
              onPress: () => navigation.navigate('DevicePicker'),
            },
          ]}
        />
      )}
      {openSheet === 'case' && <AddCaseSheet onClose={closeSheet} />}
      {openSheet === 'location' && <AddLocationSheet onClose={closeSheet} />}
    </>
  );
}
