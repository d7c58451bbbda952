import type { ReactElement } from 'react';

import { DrawingPaths } from '../../component/panel/DrawingPaths';
import { RegionSvg } from '../../component/panel/RegionSvg';
import { DARK_COLORS } from '../../component/theme/colors';
import { useEditorState } from '../../store/deviceEditor/editorContext';
import {
  type EditorState,
  listRowSocketIds,
  selectPanel,
  selectPreviewDevice,
} from '../../store/deviceEditor/editorStore';
import type { PathShape } from '../../types/drawing';
import type { RenderFrame } from '../../types/scene';
import { listDraftProblems, listProblemSocketIds } from '../../utils/deviceEditor/draftProblems';
import { findSockets } from '../../utils/deviceEditor/routeDraft';
import { formatPathData } from '../../utils/drawing/contour';
import { createSilhouette } from '../../utils/drawing/footprint';
import { getSocketFootprint } from '../../utils/drawing/socketGeometry';

/** A wider ring would cover the socket's label. */
const RING_WIDTH_MM = 1.2;

/** The rings cross dark panels, so they use the dark palette in both appearances. */
const MARK_STYLES = {
  selected: { color: DARK_COLORS.video, fillOpacity: 0 },
  output: { color: DARK_COLORS.success, fillOpacity: 0.55 },
  problem: { color: DARK_COLORS.error, fillOpacity: 0.35 },
};

type MarkKind = keyof typeof MARK_STYLES;

function listMarks(state: EditorState): [MarkKind, readonly string[]][] {
  const { tool, device, selectedSocketId } = state;
  if (state.step === 'routes') {
    const routes = tool?.kind === 'route' ? [tool.route] : device.routes;
    return [
      ['selected', routes.flatMap((route) => route.fromSocketIds)],
      ['output', routes.flatMap((route) => route.toSocketIds)],
    ];
  }
  const previewDevice = selectPreviewDevice(state);
  return [
    ['selected', selectedSocketId ? [selectedSocketId] : listRowSocketIds(state)],
    ['problem', listDraftProblems(previewDevice).flatMap(listProblemSocketIds)],
  ];
}

/** Rings around the selected socket, a new row, the ends of routes and the sockets with a problem. */
export function SocketMarks({ frame }: { frame: RenderFrame }): ReactElement {
  const state = useEditorState((currentState) => currentState);
  const panel = selectPanel(state);
  const paths = listMarks(state).flatMap(([kind, socketIds]): PathShape[] => {
    const rings = findSockets(selectPreviewDevice(state), socketIds)
      .filter((socket) => socket.panel === panel.side)
      .map((socket) => createSilhouette(getSocketFootprint(panel, socket), RING_WIDTH_MM / 3));
    if (rings.length === 0) return [];
    const { color, fillOpacity } = MARK_STYLES[kind];
    return [
      {
        pathData: formatPathData(rings),
        fillColor: color,
        fillOpacity,
        strokeColor: color,
        strokeWidthMm: RING_WIDTH_MM,
      },
    ];
  });
  return (
    <RegionSvg region={frame.region} pointsPerMm={frame.pointsPerMm}>
      <DrawingPaths drawing={{ paths }} />
    </RegionSvg>
  );
}
