import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '../../component/controls/IconButton';
import { Stepper } from '../../component/controls/Stepper';
import { useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice } from '../../types/catalogue';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { DeviceCard } from './DeviceCard';

const MAX_DEVICE_COUNT = 99;
/** The stepper's width, also reserved without it so that the text does not reflow. */
const ACCESSORY_WIDTH = 112;

interface DeviceQuantityCardProps {
  device: CatalogueDevice;
  width: number;
  isRecent: boolean;
  count: number;
  onChangeCount: (count: number) => void;
  onShowDetail: () => void;
}

export function DeviceQuantityCard({
  device,
  width,
  isRecent,
  count,
  onChangeCount,
  onShowDetail,
}: DeviceQuantityCardProps): ReactElement {
  const { translate, language } = useLocalization();
  const model = localizeModel(device, language);
  const incrementCount = (): void => onChangeCount(Math.min(count + 1, MAX_DEVICE_COUNT));
  return (
    <DeviceCard
      device={device}
      width={width}
      isSelected={count > 0}
      tag={isRecent ? translate('catalogue.picker.recent') : undefined}
      onPress={incrementCount}
      accessoryWidth={ACCESSORY_WIDTH}
      accessory={
        count > 0 ? (
          <Stepper
            accessibilityLabel={model}
            value={count}
            minimum={0}
            maximum={MAX_DEVICE_COUNT}
            onChange={onChangeCount}
          />
        ) : (
          <>
            <IconButton
              icon={Info}
              color="textSecondary"
              accessibilityLabel={translate('catalogue.picker.showDetail', { model })}
              onPress={onShowDetail}
            />
            <IconButton
              icon={Plus}
              variant="secondary"
              accessibilityLabel={translate('catalogue.picker.select', { model })}
              onPress={incrementCount}
            />
          </>
        )
      }
    />
  );
}
