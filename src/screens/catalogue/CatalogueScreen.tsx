import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../component/controls/Button';
import { EmptyState } from '../../component/controls/EmptyState';
import { Icon } from '../../component/controls/Icon';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { createThemedStyles } from '../../component/theme/theme';
import { MIN_TOUCH_SIZE } from '../../component/theme/tokens';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { selectCatalogue } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { RootNavigation } from '../../types/navigation';
import { DeviceEditButtons } from '../deviceEditor/DeviceEditButtons';
import { AddToSetupButton } from './AddToSetupButton';
import { DeviceBrowser } from './DeviceBrowser';
import { DeviceCard } from './DeviceCard';
import { DeviceDetail } from './DeviceDetail';

const CHEVRON_WIDTH = 24;

export function CatalogueScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const catalogue = useAppState(selectCatalogue);
  const isWide = useIsWideLayout();
  const [selectedDeviceId, setSelectedDeviceId] = useState<string>();
  const selectedDevice = selectedDeviceId ? catalogue.findDevice(selectedDeviceId) : undefined;

  function showDevice(deviceId: string): void {
    setSelectedDeviceId(deviceId);
    if (!isWide) navigation.navigate('DeviceDetail', { deviceId });
  }

  function createDevice(initialName: string): void {
    navigation.navigate('DeviceEditor', { mode: 'new', initialName });
  }

  return (
    <Screen>
      <View style={styles.columns}>
        <View style={isWide ? styles.listColumn : styles.fill}>
          <ScreenHeader title={translate('catalogue.title')}>
            <Button
              size="compact"
              icon={Plus}
              label={translate('editor.new')}
              accessibilityLabel={translate('editor.newDevice')}
              onPress={() => createDevice('')}
            />
          </ScreenHeader>
          <DeviceBrowser
            onCreateDevice={createDevice}
            renderCard={(device, width) => (
              <DeviceCard
                device={device}
                width={width}
                isSelected={isWide && device === selectedDevice}
                onPress={() => showDevice(device.id)}
                accessoryWidth={CHEVRON_WIDTH}
                accessory={
                  <View style={styles.chevron}>
                    <Icon icon={ChevronRight} color="textSecondary" size={18} />
                  </View>
                }
              />
            )}
          />
        </View>
        {isWide && (
          <View style={styles.fill}>
            {selectedDevice ? (
              <DeviceDetail
                key={selectedDevice.id}
                device={selectedDevice}
                actions={
                  <>
                    <AddToSetupButton device={selectedDevice} size="compact" />
                    <DeviceEditButtons deviceId={selectedDevice.id} />
                  </>
                }
              />
            ) : (
              <EmptyState
                icon={Library}
                title={translate('common.deviceCount', {
                  count: catalogue.listDeviceHeaders().length,
                })}
                message={translate('catalogue.selectHint')}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listColumn: { width: 376, borderRightWidth: 1, borderColor: colors.border },
  chevron: {
    width: CHEVRON_WIDTH,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
