import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Icon } from '../../component/controls/Icon';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useToast } from '../../component/controls/toastContext';
import { ROUTE_ICONS } from '../../component/theme/icons';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { editDraft } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { startRoute } from '../../store/deviceEditor/toolCommands';
import { listPanelSockets } from '../../utils/catalogue/listPanelSockets';
import { createRouteDraft, loadRouteDraft } from '../../utils/deviceEditor/routeDraft';
import { routeAnyToAny, routeFrontToRear } from '../../utils/deviceEditor/routeShortcuts';
import { describeRoutes } from '../../utils/deviceText/describeRoutes';

const SHORTCUTS = [
  { name: 'anyToAny', icon: Grid3x3, addRoutes: routeAnyToAny },
  { name: 'frontToRear', icon: ArrowLeftRight, addRoutes: routeFrontToRear },
] as const;

type Shortcut = (typeof SHORTCUTS)[number];

export function RoutesStep(): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const device = useEditorState((state) => state.device);
  const showToast = useToast();
  const descriptions = describeRoutes(device, localization);

  function applyShortcut(shortcut: Shortcut): void {
    const routedDevice = shortcut.addRoutes(device);
    if (routedDevice) {
      editDraft(editor, () => routedDevice);
      return;
    }
    const message = translate(`editor.routes.${shortcut.name}.failure`, {
      frontCount: listPanelSockets(device, 'front').length,
      rearCount: listPanelSockets(device, 'rear').length,
    });
    showToast({ tone: 'error', message });
  }

  return (
    <View style={styles.step}>
      {descriptions.length > 0 ? (
        <RowGroup title={translate('catalogue.routes.title')}>
          {descriptions.map(({ kind, sentence, remarks, routeIds }) => (
            <Row
              key={routeIds[0]}
              icon={ROUTE_ICONS[kind]}
              iconColor="success"
              title={sentence}
              subtitle={remarks.join(' ')}
              onPress={() => startRoute(editor, loadRouteDraft(device, routeIds))}
            />
          ))}
        </RowGroup>
      ) : (
        <AppText color="textSecondary">{translate('editor.routes.empty')}</AppText>
      )}
      <RowGroup title={translate('editor.routes.add')}>
        {SHORTCUTS.map((shortcut) => (
          <Row
            key={shortcut.name}
            icon={shortcut.icon}
            title={translate(`editor.routes.${shortcut.name}.title`)}
            subtitle={translate(`editor.routes.${shortcut.name}.hint`)}
            trailing={<Icon icon={Plus} size={18} />}
            onPress={() => applyShortcut(shortcut)}
          />
        ))}
        <Row
          icon={Pointer}
          title={translate('editor.routes.manual.title')}
          subtitle={translate('editor.routes.manual.hint')}
          onPress={() => startRoute(editor, createRouteDraft(device))}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACING.lg } });
