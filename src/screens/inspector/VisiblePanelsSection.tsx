import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '../../component/controls/FilterChip';
import { Section } from '../../component/controls/Section';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { updateInstance } from '../../store/devices/deviceCommands';
import type { CatalogueDevice } from '../../types/catalogue';
import type { DeviceInstance } from '../../types/records';
import type { PanelSide } from '../../types/socket';

interface VisiblePanelsSectionProps {
  instance: DeviceInstance;
  device: CatalogueDevice;
}

export function VisiblePanelsSection({
  instance,
  device,
}: VisiblePanelsSectionProps): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const sides = device.panels.map(({ side }) => side);
  const isVisible = (side: PanelSide): boolean => instance.visiblePanelSides.includes(side);

  /** Hiding the last visible panel shows the others instead. */
  function togglePanel(toggledSide: PanelSide): void {
    const nextSides = sides.filter((side) =>
      side === toggledSide ? !isVisible(side) : isVisible(side),
    );
    const visiblePanelSides =
      nextSides.length > 0 ? nextSides : sides.filter((side) => side !== toggledSide);
    updateInstance(store, instance.id, { visiblePanelSides });
  }

  return (
    <Section title={translate('inspector.device.visiblePanels')}>
      <View style={styles.chips}>
        {sides.map((side) => (
          <FilterChip
            key={side}
            icon={isVisible(side) ? Eye : EyeOff}
            label={translate(`common.panelSide.${side}`)}
            isSelected={isVisible(side)}
            onPress={() => togglePanel(side)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
