import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../component/theme/theme';
import { type DocumentKind, LANDSCAPE_DOCUMENT_KINDS } from '../../types/pdf';

const SIZE = 40;
const PORTRAIT_PAGE = { x: 7, y: 2, width: 26, height: 36 };
const LANDSCAPE_PAGE = { x: 2, y: 7, width: 36, height: 26 };

const SKETCHES: Record<DocumentKind, string> = {
  rack: 'M6 12h9v16H6zM6 16h9M6 20h9M6 25h9M25 12h9v16h-9zM25 16h9M25 20h9M25 25h9M18 14h4M18 18h4M18 23h4',
  wiring: 'M6 11h13v5H6zM21 24h13v5H21zM10 16c0 7 15 2 15 8M15 16c0 4 15 0 15 8',
  patch:
    'M11 8h18M11 14h2M16 14h5M24 14h5M11 19h2M16 19h5M24 19h5M11 24h2M16 24h5M24 24h5M11 29h2M16 29h5M24 29h5',
  requirements: 'M11 8h18M11 14h10M27 14h2M11 19h7M27 19h2M11 24h11M27 24h2',
  packing: 'M11 8h18M11 13h3v3h-3zM17 14.5h12M11 20h3v3h-3zM17 21.5h9M11 27h3v3h-3zM17 28.5h11',
  devices: 'M11 8h18M11 14h6M20 14h9M11 19h6M20 19h6M11 24h6M20 24h9M11 29h6M20 29h7',
  labels: 'M11 7h18v26H11zM20 7v26M11 13.5h18M11 20h18M11 26.5h18',
};

/** A sketch of a document's page, in its orientation. */
export function PageThumbnail({ kind }: { kind: DocumentKind }): ReactElement {
  const { colors } = useTheme();
  const page = LANDSCAPE_DOCUMENT_KINDS.includes(kind) ? LANDSCAPE_PAGE : PORTRAIT_PAGE;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect {...page} rx={3} fill={colors.background} stroke={colors.border} />
      <Path
        d={SKETCHES[kind]}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
