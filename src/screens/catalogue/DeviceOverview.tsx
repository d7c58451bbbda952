import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { Chip } from '../../component/controls/Chip';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SectionHeading } from '../../component/controls/SectionHeading';
import { ROUTE_ICONS } from '../../component/theme/icons';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice } from '../../types/catalogue';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { describeDeviceHeader, listDeviceFigures } from '../../utils/deviceText/describeDevice';
import { describeRoutes } from '../../utils/deviceText/describeRoutes';

interface DeviceOverviewProps {
  device: CatalogueDevice;
  actions: ReactNode;
}

/** Everything above the socket rows: name, figures, layout accuracy and internal routes. */
export function DeviceOverview({ device, actions }: DeviceOverviewProps): ReactElement {
  const localization = useLocalization();
  const { translate, language } = localization;
  const routes = describeRoutes(device, localization);
  const isProduct = !device.isCustom && !device.isGeneric;
  const approximateSides = device.panels
    .filter(
      ({ side, layoutAccuracy }) =>
        layoutAccuracy === 'approximate' && device.sockets.some(({ panel }) => panel === side),
    )
    .map(({ side }) => translate(`common.panelSide.${side}`));
  return (
    <View style={styles.overview}>
      <View>
        <AppText role="heading" variant="headline">
          {localizeModel(device, language)}
        </AppText>
        <AppText color="textSecondary">{describeDeviceHeader(device, localization)}</AppText>
      </View>
      <View style={styles.wrappingRow}>
        {device.isCustom && <Chip label={translate('catalogue.customDevice')} />}
        {isProduct && approximateSides.length === 0 && (
          <Chip tone="success" icon={Ruler} label={translate('catalogue.measured')} />
        )}
        {listDeviceFigures(device, localization).map((figure) => (
          <Chip key={figure} label={figure} />
        ))}
      </View>
      {actions ? <View style={styles.wrappingRow}>{actions}</View> : null}
      {isProduct && approximateSides.length > 0 && (
        <Banner
          tone="neutral"
          title={translate('catalogue.approximate', { sides: approximateSides.join(', ') })}
          message={translate('catalogue.approximateHint')}
        />
      )}
      {device.isGeneric && (
        <Banner
          tone="neutral"
          title={translate('catalogue.generic')}
          message={translate('catalogue.genericHint')}
        />
      )}
      <RowGroup title={translate('catalogue.routes.title')}>
        {routes.length === 0 && (
          <Row title={translate('catalogue.routes.none')} titleColor="textSecondary" />
        )}
        {routes.map(({ kind, sentence, remarks }, index) => (
          <Row key={index} icon={ROUTE_ICONS[kind]} title={sentence} subtitle={remarks.join(' ')} />
        ))}
      </RowGroup>
      {device.sockets.length > 0 && <SectionHeading title={translate('catalogue.sockets')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
