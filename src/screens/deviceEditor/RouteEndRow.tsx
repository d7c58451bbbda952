import { type ReactElement, useState } from 'react';

import { MultiOptionPicker } from '../../component/controls/MultiOptionPicker';
import { Row } from '../../component/controls/Row';
import { DIRECTION_ICONS } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { updateRoute } from '../../store/deviceEditor/toolCommands';
import type { RouteDraft, RouteEnd } from '../../types/deviceEditor';
import { canJoinRouteEnd, findSockets } from '../../utils/deviceEditor/routeDraft';
import { formatLabelRanges } from '../../utils/deviceText/formatLabelRanges';
import { createSocketOption } from './pickerOptions';

/** The colours are those of the rings on the panel. */
const END_ICONS = {
  fromSocketIds: { icon: DIRECTION_ICONS.in, iconColor: 'video' },
  toSocketIds: { icon: DIRECTION_ICONS.out, iconColor: 'success' },
} as const;

/** Names the sockets at one end of a route, and opens the list that replaces tapping the panel. */
export function RouteEndRow({ route, end }: { route: RouteDraft; end: RouteEnd }): ReactElement {
  const editor = useEditor();
  const localization = useLocalization();
  const { translate } = localization;
  const device = useEditorState((state) => state.device);
  const [isListOpen, setIsListOpen] = useState(false);
  const title = translate(`editor.route.${end}`);
  const labels = findSockets(device, route[end]).map(({ label }) => label);
  return (
    <>
      <Row
        {...END_ICONS[end]}
        title={title}
        subtitle={formatLabelRanges(labels) || translate('editor.route.noSockets')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <MultiOptionPicker
          title={title}
          options={device.sockets
            .filter((socket) => canJoinRouteEnd(socket, end) || route[end].includes(socket.id))
            .map((socket) => createSocketOption(socket, localization))}
          emptyMessage={translate('editor.route.noSuitableSockets')}
          values={route[end]}
          onChange={(socketIds) => updateRoute(editor, { [end]: socketIds })}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
