import { createElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { Services } from '../../types/services';
import { createNetworkService } from './createNetworkService';
import { createOpenSocket } from './createOpenSocket';
import { createShareFile } from './createShareFile';
import { createSqlDriver } from './createSqlDriver';
import { createSyncStore } from './createSyncStore';
import { localeService } from './localeService';
import { pickFile } from './pickFile';
import { pickImage } from './pickImage';
import { readFont } from './readFont';
import { setKeepAwake } from './setKeepAwake';
import { subscribeToOpenedFiles } from './subscribeToOpenedFiles';
import { triggerHaptic } from './triggerHaptic';

/** Call once, at launch. */
export function createNativeServices(): Services {
  return {
    sqlDriver: createSqlDriver(),
    syncStore: createSyncStore(),
    network: createNetworkService(),
    openSocket: createOpenSocket(),
    files: { shareFile: createShareFile(), pickFile, readFont },
    subscribeToOpenedFiles,
    pickImage,
    locale: localeService,
    triggerHaptic,
    setKeepAwake,
    LinearGradient: (props) => createElement(LinearGradient, props),
  };
}
