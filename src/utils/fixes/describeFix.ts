import type { SignalType } from '../../types/cabling';
import type { Fix } from '../../types/fixes';
import type { Localization } from '../../types/localization';
import { localizeModel, localizeName } from '../catalogue/localizeName';
import { formatSocketName } from '../graph/socketNodes';

interface FixText {
  title: string;
  detail: string;
}

/** Shortens "3G-SDI" to "3G". */
function getRateName({ name }: SignalType): string {
  return name.replace('-SDI', '');
}

export function describeFix(fix: Fix, { translate, language }: Localization): FixText {
  switch (fix.kind) {
    case 'capDeviceRate':
      return {
        title: translate('problems.fixes.capRate', { rate: getRateName(fix.signal) }),
        detail: translate('problems.fixes.capDeviceRateDetail', { device: fix.instance.name }),
      };
    case 'capSetupRate':
      return {
        title: translate('problems.fixes.capRate', { rate: getRateName(fix.signal) }),
        detail: translate('problems.fixes.capSetupRateDetail'),
      };
    case 'changeCableType':
      return {
        title: translate('problems.fixes.changeCableType'),
        detail: localizeName(fix.cableType, language),
      };
    case 'moveCable':
      return {
        title: translate('problems.fixes.moveCable', { cableNumber: fix.cable.cableNumber }),
        detail: formatSocketName(fix.node),
      };
    case 'insertConverter': {
      const model = localizeModel(fix.device, language);
      return {
        title: translate(
          fix.device.category === 'power'
            ? 'problems.fixes.insertPowerSupply'
            : 'problems.fixes.insertConverter',
        ),
        detail: fix.device.isGeneric ? model : `${fix.device.maker} ${model}`.trim(),
      };
    }
    case 'connectAnyway':
    case 'keepAnyway':
      return {
        title: translate(`problems.fixes.${fix.kind}`),
        detail: translate('problems.fixes.acceptDetail'),
      };
  }
}
