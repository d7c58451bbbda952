import { createElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { Services } from '../../types/services';
import { createNetworkService } from './createNetworkService';
import { createOpenSocket } from './createOpenSocket';
import { createShareFile } from './createShareFile';
import { createSqlDriver } from './createSqlDriver';
import { localeService } from './localeService';
import { pickFile } from './pickFile';
import { readFont } from './readFont';
import { setKeepAwake } from './setKeepAwake';
import { triggerHaptic } from './triggerHaptic';

/** Call once, at launch. */
export function createNativeServices(): Services {
  return {
    sqlDriver: createSqlDriver(),
    network: createNetworkService(),
    openSocket: createOpenSocket(),
    files: { shareFile: createShareFile(), pickFile, readFont },
    locale: localeService,
    triggerHaptic,
    setKeepAwake,
    LinearGradient: (props) => createElement(LinearGradient, props),
  };
}
