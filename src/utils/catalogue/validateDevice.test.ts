import { createCustomDevice } from '../../../dev/factories/devices';
import { validateDevice } from './validateDevice';

const [frontPanel] = createCustomDevice('device').panels;

function listProblemCodes(fields) {
  return validateDevice(createCustomDevice('device', fields)).map((problem) => problem.code);
}

function createSocket(id, xMm, yMm, fields = {}) {
  return { id, x: xMm / frontPanel.widthMm, y: yMm / frontPanel.heightMm, ...fields };
}

describe('sockets', () => {
  it.each([
    [
      'duplicate-socket-id',
      [
        { id: 'a', label: 'A' },
        { id: 'a', label: 'B' },
      ],
    ],
    [
      'duplicate-socket-label',
      [
        { id: 'a', label: 'IN' },
        { id: 'b', label: 'IN' },
      ],
    ],
    ['socket-without-panel', [{ id: 'a', panel: 'top' }]],
    ['unknown-connector-type', [{ id: 'a', connectorTypeId: 'unknown' }]],
    ['unsupported-signal', [{ id: 'a', signalTypeIds: ['mains'] }]],
    ['socket-outside-panel', [createSocket('a', 100, 2)]],
    ['sockets-overlap', [createSocket('a', 100, 20), createSocket('b', 108, 20)]],
  ])('reports %s', (expectedCode, sockets) => {
    expect(listProblemCodes({ sockets })).toEqual([expectedCode]);
  });

  it('accepts round sockets whose bounding boxes overlap only at a corner', () => {
    expect(
      listProblemCodes({ sockets: [createSocket('a', 100, 15), createSocket('b', 108, 23)] }),
    ).toEqual([]);
  });

  it('accepts an overlap within the tolerance', () => {
    expect(
      listProblemCodes({ sockets: [createSocket('a', 100, 20), createSocket('b', 110, 20)] }),
    ).toEqual([]);
  });

  it('takes the rotation of a socket into account', () => {
    const socket = { id: 'a', connectorTypeId: 'db25-f', signalTypeIds: ['aes3'], rotationDeg: 90 };

    expect(listProblemCodes({ sockets: [socket] })).toEqual(['socket-outside-panel']);
  });
});

describe('panels', () => {
  it('reports two panels on one side', () => {
    expect(listProblemCodes({ panels: [frontPanel, frontPanel] })).toEqual([
      'duplicate-panel-side',
    ]);
  });

  it('reports a height that does not match the rack units', () => {
    expect(listProblemCodes({ panels: [frontPanel], rackUnits: 2 })).toEqual([
      'panel-size-mismatch',
    ]);
  });

  it('reports a panel that is wider than its share of the rack', () => {
    expect(listProblemCodes({ panels: [frontPanel], widthFraction: 'half' })).toEqual([
      'panel-size-mismatch',
    ]);
  });

  it('accepts a half-width chassis that is smaller than its slot', () => {
    const panels = [{ ...frontPanel, widthMm: 210, heightMm: 40 }];

    expect(listProblemCodes({ panels, widthFraction: 'half' })).toEqual([]);
  });
});

describe('routes', () => {
  const sockets = [{ id: 'in' }, { id: 'out', direction: 'out' }];
  const route = { fromSocketIds: ['in'], toSocketIds: ['out'], mode: 'fixed' };

  it('accepts a route from an input to an output', () => {
    expect(listProblemCodes({ sockets, routes: [route] })).toEqual([]);
  });

  it.each([
    ['route-direction-mismatch', { fromSocketIds: ['out'] }],
    ['route-direction-mismatch', { toSocketIds: ['in'] }],
    ['route-unknown-socket', { breakSocketIds: ['unknown'] }],
    ['route-without-sockets', { toSocketIds: [] }],
    ['route-unknown-signal', { outSignalTypeId: 'unknown' }],
  ])('reports %s for %j', (expectedCode, fields) => {
    expect(listProblemCodes({ sockets, routes: [{ ...route, ...fields }] })).toEqual([
      expectedCode,
    ]);
  });
});
