import Check from 'lucide-react-native/icons/check';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { type ReactElement, useState } from 'react';

import { Icon } from '../../component/controls/Icon';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { CATEGORY_ICONS, type IconComponent } from '../../component/theme/icons';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { createSetup } from '../../store/setups/setupCommands';
import { TEMPLATE_IDS, type TemplateId } from '../../types/template';
import { SetupNameSheet } from './SetupNameSheet';

const TEMPLATE_ICONS: Record<TemplateId, IconComponent> = {
  flypack: CATEGORY_ICONS.camera,
  podcastStudio: CATEGORY_ICONS.microphone,
  conferenceRoom: CATEGORY_ICONS.monitor,
};

interface NewSetupSheetProps {
  onCreated: (setupId: string) => void;
  onClose: () => void;
}

export function NewSetupSheet({ onCreated, onClose }: NewSetupSheetProps): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const [selectedId, setSelectedId] = useState<TemplateId>();
  return (
    <SetupNameSheet
      title={translate('setups.newTitle')}
      confirmLabel={translate('common.create')}
      defaultName={selectedId && translate(`templates.${selectedId}.name`)}
      onSubmit={(name) => onCreated(createSetup(store, name, selectedId).id)}
      onClose={onClose}
    >
      <RowGroup title={translate('templates.startFrom')}>
        {[undefined, ...TEMPLATE_IDS].map((templateId) => (
          <Row
            key={templateId ?? 'empty'}
            role="radio"
            icon={templateId ? TEMPLATE_ICONS[templateId] : SquareDashed}
            title={translate(`templates.${templateId ?? 'empty'}.name`)}
            subtitle={templateId && translate(`templates.${templateId}.description`)}
            isChecked={templateId === selectedId}
            trailing={templateId === selectedId && <Icon icon={Check} />}
            onPress={() => setSelectedId(templateId)}
          />
        ))}
      </RowGroup>
    </SetupNameSheet>
  );
}
