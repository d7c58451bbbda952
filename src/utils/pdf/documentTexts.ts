import type { Localization } from '../../types/localization';
import type { DocumentKind, PdfProgress } from '../../types/pdf';
import { formatDecimal } from '../format/formatNumber';

const TITLE_KEYS = {
  rack: 'pdf.rack.title',
  wiring: 'pdf.wiring.title',
  patch: 'lists.patch.title',
  requirements: 'lists.requirements.title',
  packing: 'lists.packing.title',
  devices: 'lists.devices.title',
  labels: 'pdf.labels.title',
} as const satisfies Record<DocumentKind, string>;

export function getDocumentTitle(kind: DocumentKind, { translate }: Localization): string {
  return translate(TITLE_KEYS[kind]);
}

/** Returns a text such as "Scale 1:2.5". */
export function describeScale(scaleDivisor: number, { translate, language }: Localization): string {
  return translate('pdf.scale', { divisor: formatDecimal(scaleDivisor, language) });
}

export function describeProgress(
  { documentKind, fraction }: PdfProgress,
  localization: Localization,
): string {
  const { translate } = localization;
  if (!documentKind) return translate(`pdf.progress.${fraction === 0 ? 'preparing' : 'finishing'}`);
  return translate('pdf.progress.document', {
    title: getDocumentTitle(documentKind, localization),
  });
}
