import { type ReactElement, useState } from 'react';

import { Card } from '../../component/controls/Card';
import { Chip } from '../../component/controls/Chip';
import { OptionPicker } from '../../component/controls/OptionPicker';
import { Row } from '../../component/controls/Row';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { DeviceInstance } from '../../types/records';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { listRouters } from '../../utils/live/routerSockets';
import { useLinkAppearance } from './useLinkAppearance';

interface RouterPickerCardProps {
  router: DeviceInstance;
  onSelect: (instanceId: string) => void;
}

export function RouterPickerCard({ router, onSelect }: RouterPickerCardProps): ReactElement {
  const graph = useSetupGraph();
  const { translate, language } = useLocalization();
  const appearance = useLinkAppearance();
  const [isOpen, setIsOpen] = useState(false);
  const routers = listRouters(graph);
  const hasAlternatives = routers.length > 1;
  const statusChip = <Chip {...appearance} />;

  function findModel({ catalogueDeviceId }: DeviceInstance): string | undefined {
    const device = graph.catalogue.findDevice(catalogueDeviceId);
    return device && localizeModel(device, language);
  }

  return (
    <Card>
      <Row
        icon={CATEGORY_ICONS.router}
        title={router.name}
        subtitle={findModel(router)}
        badge={hasAlternatives && statusChip}
        trailing={!hasAlternatives && statusChip}
        onPress={hasAlternatives ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <OptionPicker
          title={translate('common.category.router')}
          options={routers.map((option) => ({
            value: option.id,
            label: option.name,
            description: findModel(option),
          }))}
          value={router.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
