import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PatchedPanelsIllustration } from '../../component/canvas/PatchedPanelsIllustration';
import { Button } from '../../component/controls/Button';
import { EmptyState } from '../../component/controls/EmptyState';
import { Icon } from '../../component/controls/Icon';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { createThemedStyles } from '../../component/theme/theme';
import { MIN_TOUCH_SIZE } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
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
  const isLow = useIsLowLayout();
  const hasDetailColumn = useIsWideLayout() && !isLow;
  const [chosenDeviceId, setChosenDeviceId] = useState<string>();
  const [firstResultId, setFirstResultId] = useState<string>();
  const [selectedDevice] = [chosenDeviceId, firstResultId].flatMap((id) =>
    id ? (catalogue.findDevice(id) ?? []) : [],
  );

  function showDevice(deviceId: string): void {
    setChosenDeviceId(deviceId);
    if (!hasDetailColumn) navigation.navigate('DeviceDetail', { deviceId });
  }

  function createDevice(initialName: string): void {
    navigation.navigate('DeviceEditor', { mode: 'new', initialName });
  }

  return (
    <Screen>
      <View style={styles.columns}>
        <View style={hasDetailColumn ? styles.listColumn : styles.fill}>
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
            onFirstResultChange={hasDetailColumn ? setFirstResultId : undefined}
            renderCard={(device, width) => (
              <DeviceCard
                device={device}
                width={width}
                isSelected={hasDetailColumn && device === selectedDevice}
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
        {hasDetailColumn && !selectedDevice && (
          <View style={styles.fill}>
            <EmptyState
              illustration={<PatchedPanelsIllustration />}
              title={translate('catalogue.noSelection')}
              message={translate('catalogue.selectHint')}
            />
          </View>
        )}
        {hasDetailColumn && selectedDevice && (
          <View style={styles.fill}>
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
