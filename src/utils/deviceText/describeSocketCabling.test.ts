import { createLocalization } from '../../../dev/factories/localization';
import { describeSocketCabling } from './describeSocketCabling';

const SOCKET = {
  connectorTypeId: 'bnc',
  signalTypeIds: ['sdi-12g', 'dvb-asi', 'composite', 'aes3', 'madi'],
  level: 'n/a',
};

it('truncates the signals of a passive socket', () => {
  const socket = { ...SOCKET, passThrough: 'passive' };

  expect(describeSocketCabling(socket, createLocalization())).toMatch(
    /^BNC · 12G-SDI, .* and 2 more$/,
  );
});

it('names every signal of an active socket', () => {
  expect(describeSocketCabling(SOCKET, createLocalization())).toContain('MADI');
});
