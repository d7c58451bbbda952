import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerRow } from '../../component/controls/PickerRow';
import { RowGroup } from '../../component/controls/RowGroup';
import { Section } from '../../component/controls/Section';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { SegmentedRow } from '../../component/controls/SegmentedRow';
import { SwitchRow } from '../../component/controls/SwitchRow';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { deleteRoute, updateRoute } from '../../store/deviceEditor/toolCommands';
import { ROUTE_MODES } from '../../types/catalogue';
import { ROUTE_ENDS, type RouteTool } from '../../types/deviceEditor';
import { localizeName } from '../../utils/catalogue/localizeName';
import { canPairSockets, listOutputSignals } from '../../utils/deviceEditor/routeDraft';
import { DestructiveRow } from './DestructiveRow';
import { RouteEndRow } from './RouteEndRow';

export function RouteForm({ tool }: { tool: RouteTool }): ReactElement {
  const editor = useEditor();
  const { translate, language } = useLocalization();
  const device = useEditorState((state) => state.device);
  const { route } = tool;
  const outputSignals = listOutputSignals(device, route);
  return (
    <View style={styles.form}>
      <Section footnote={translate(`editor.route.modeHints.${route.mode}`)}>
        <SegmentedControl
          accessibilityLabel={translate('editor.route.mode')}
          options={ROUTE_MODES.map((value) => ({
            value,
            label: translate(`editor.route.modes.${value}`),
          }))}
          value={route.mode}
          onChange={(mode) => updateRoute(editor, { mode })}
        />
      </Section>
      <RowGroup>
        {device.sockets.some(({ direction }) => direction === 'bidi') && (
          <SegmentedRow
            title={translate('editor.route.bidirectionalEnd')}
            options={ROUTE_ENDS.map((value) => ({
              value,
              label: translate(`editor.route.${value}`),
            }))}
            value={tool.bidirectionalEnd}
            onChange={(bidirectionalEnd) =>
              editor.setState({ tool: { ...tool, bidirectionalEnd } })
            }
          />
        )}
        {ROUTE_ENDS.map((end) => (
          <RouteEndRow key={end} route={route} end={end} />
        ))}
        {canPairSockets(route) && (
          <SwitchRow
            title={translate('editor.route.pairwise')}
            subtitle={translate('catalogue.routes.pairwise')}
            isChecked={route.isPairwise}
            onChange={(isPairwise) => updateRoute(editor, { isPairwise })}
          />
        )}
        {route.mode !== 'oneWayConvert' && (
          <SwitchRow
            title={translate('editor.route.repeating')}
            subtitle={translate('editor.route.repeatingHint')}
            isChecked={route.isRepeating}
            onChange={(isRepeating) => updateRoute(editor, { isRepeating })}
          />
        )}
        {outputSignals.length > 0 && (
          <PickerRow
            title={translate('editor.route.outSignal')}
            options={[
              { value: undefined, label: translate('editor.route.anySignal') },
              ...outputSignals.map((signal) => ({
                value: signal.id,
                label: localizeName(signal, language),
              })),
            ]}
            value={outputSignals.find(({ id }) => id === route.outSignalTypeId)?.id}
            onChange={(outSignalTypeId) => updateRoute(editor, { outSignalTypeId })}
          />
        )}
      </RowGroup>
      {route.replacedRouteIds.length > 0 && (
        <RowGroup>
          <DestructiveRow
            title={translate('editor.route.delete')}
            onPress={() => deleteRoute(editor, route)}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md, paddingTop: SPACING.xs } });
