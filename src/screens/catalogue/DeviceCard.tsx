import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Touchable } from '../../component/controls/Touchable';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice } from '../../types/catalogue';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { describeDeviceHeader } from '../../utils/deviceText/describeDevice';
import { PanelPreview } from './PanelPreview';

interface DeviceCardProps {
  device: CatalogueDevice;
  width: number;
  isSelected: boolean;
  /** A short remark above the model. */
  tag?: string;
  onPress: () => void;
  /** Overlays the bottom trailing corner, so that its controls are not nested in the card's own. */
  accessory: ReactNode;
  accessoryWidth: number;
}

export function DeviceCard({
  device,
  width,
  isSelected,
  tag,
  onPress,
  accessory,
  accessoryWidth,
}: DeviceCardProps): ReactElement {
  const localization = useLocalization();
  const model = localizeModel(device, localization.language);
  const description = describeDeviceHeader(device, localization);
  const shownTag =
    tag ?? (device.isCustom ? localization.translate('catalogue.customDevice') : undefined);
  return (
    <Card isSelected={isSelected} style={styles.fill}>
      <Touchable
        accessibilityLabel={`${model}, ${description}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.fill}
      >
        <PanelPreview device={device} width={width} />
        <View style={[styles.texts, { paddingRight: accessoryWidth + SPACING.lg }]}>
          {shownTag && (
            <AppText variant="caption" color="textSecondary">
              {shownTag}
            </AppText>
          )}
          <AppText variant="bodyStrong" numberOfLines={2}>
            {model}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {description}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  texts: { paddingLeft: 14, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  accessory: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});
