import type { SignalFamily } from '../../types/cabling';
import type { Cable } from '../../types/records';

const PREFIX_BY_FAMILY: Record<SignalFamily, string> = {
  video: 'V',
  audio: 'A',
  data: 'D',
  sync: 'S',
  control: 'C',
  power: 'P',
};
const MIN_DIGIT_COUNT = 3;

export function formatCableNumber(family: SignalFamily, serialNumber: number): string {
  return PREFIX_BY_FAMILY[family] + String(serialNumber).padStart(MIN_DIGIT_COUNT, '0');
}

/** Continues after the family's highest number, so the gaps that deleted cables leave stay unused. */
export function getNextCableNumber(cables: Iterable<Cable>, family: SignalFamily): string {
  const pattern = new RegExp(`^${PREFIX_BY_FAMILY[family]}\\d{1,9}$`, 'i');
  let highestSerialNumber = 0;
  for (const { cableNumber } of cables) {
    if (pattern.test(cableNumber)) {
      highestSerialNumber = Math.max(highestSerialNumber, Number(cableNumber.slice(1)));
    }
  }
  return formatCableNumber(family, highestSerialNumber + 1);
}
