// Usage: npm run --silent catalogue:export > catalogue.json
import {
  listCableTypes,
  listConnectorTypes,
  listSignalTypes,
} from '../../src/utils/catalogue/cablingTypes';
import { expandDevice } from '../../src/utils/catalogue/expandDevice';
import { readDeviceEntries } from './deviceDirectory';

const catalogue = {
  devices: readDeviceEntries().map(expandDevice),
  connectorTypes: listConnectorTypes(),
  signalTypes: listSignalTypes(),
  cableTypes: listCableTypes(),
};

console.log(JSON.stringify(catalogue, undefined, 2));
