import { createCustomDevice } from '../../../dev/factories/devices';
import { createGraph } from '../../../dev/factories/graph';
import { createCable, createInstance } from '../../../dev/factories/records';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import {
  checkCandidate,
  checkWire,
  createGraphFromWires,
  getCable,
  listRuleIds,
  type Wire,
} from '../../../dev/factories/wiring';
import { checkCable } from './checkConnection';

const CAPPED_AT_3G = { setup: { maxSdiRateGbps: 2.97 } };

describe.each([
  ['camera12g/sdi-out', 'monitor12g/sdi-in-1', 'bnc', 'sdi-12g'],
  ['camera3g/sdi-out', 'monitor12g/sdi-in-1', 'bnc', 'sdi-3g'],
  ['laptop/hdmi-out', 'hdmiToSdi/hdmi-in', 'hdmi', 'hdmi-hd'],
  ['laptop/usb-a-1', 'behringer-s16/usb', 'usb-a-b', 'usb-2'],
  ['networkSwitch/port-1', 'laptop/ethernet', 'ethernet', 'ethernet-1g'],
  ['networkSwitch/port-1', 'danteStageBox/dante-primary', 'ethernet', 'dante'],
  ['microphone/out', 'audioInterface/in-1', 'xlr', 'analog-audio'],
  ['compressor/out-1', 'audioInterface/in-1', 'xlr-f-jack', 'analog-audio'],
  ['boss-ds-1/out', 'audioInterface/in-1', 'jack-ts', 'analog-audio'],
  ['amplifier/out-1', 'jbl-control-25-1/in', 'speaker-wire', 'analog-audio'],
  ['powerStrip/out-1', 'compressor/power', 'mains-c14-c13', 'mains'],
])('the everyday connection from %s to %s', (fromKey, toKey, cableTypeId, signalId) => {
  it(`is accepted as ${signalId} on the cable type ${cableTypeId}`, () => {
    const check = checkCandidate([fromKey, toKey]);

    expect([check.status, check.cableType?.id, check.signal?.id]).toEqual([
      'ok',
      cableTypeId,
      signalId,
    ]);
  });

  it('keeps its source when it is drawn from the other end', () => {
    const check = checkCandidate([toKey, fromKey]);

    expect([check.status, check.fromNode.key]).toEqual(['ok', fromKey]);
  });
});

describe('repeating outputs', () => {
  it('accepts a 3G camera through a 12G router on a 3G monitor', () => {
    const check = checkCandidate(
      ['router/sdi-out-1', 'monitor3g/sdi-in-1'],
      [['camera3g/sdi-out', 'router/sdi-in-1']],
    );

    expect(check.status).toBe('ok');
  });

  it('refuses 12G through a distribution amplifier on a 3G monitor', () => {
    const check = checkCandidate(
      ['distributionAmplifier/sdi-out-1', 'monitor3g/sdi-in-1'],
      [['camera12g/sdi-out', 'distributionAmplifier/sdi-in']],
    );

    expect(listRuleIds(check)).toEqual(['rate-exceeded']);
  });

  it('finds a source behind two routers that feed each other', () => {
    const wires: Wire[] = [
      ['camera12g/sdi-out', 'router/sdi-in-1'],
      ['router/sdi-out-1', 'router-2/sdi-in-1'],
      ['router-2/sdi-out-1', 'router/sdi-in-2'],
    ];

    const check = checkCandidate(['router-2/sdi-out-2', 'monitor3g/sdi-in-1'], wires);

    expect(listRuleIds(check)).toEqual(['routed-rate-exceeded']);
  });

  it('restarts the run length', () => {
    const check = checkCandidate(
      ['router/sdi-out-1', 'monitor12g/sdi-in-1', { overrideLengthM: 60 }],
      [['camera12g/sdi-out', 'router/sdi-in-1', { overrideLengthM: 60 }]],
    );

    expect(check.status).toBe('ok');
  });

  it("assumes the setup's SDI rate on an output that is not fed yet", () => {
    const check = checkCandidate(['router/sdi-out-1', 'monitor12g/sdi-in-1'], [], CAPPED_AT_3G);

    expect(check.signal?.id).toBe('sdi-3g');
  });

  it('takes the limit of the fastest cabled source', () => {
    const check = checkCandidate(
      ['router/sdi-out-1', 'monitor12g/sdi-in-1'],
      [['camera3g/sdi-out', 'router/sdi-in-1']],
    );

    expect(check.limitM).toBe(120);
  });
});

describe('patch points', () => {
  it('accepts a patch cord on one panel', () => {
    expect(checkCandidate(['bncPanel/front-1', 'bncPanel/front-2']).status).toBe('ok');
  });

  it('refuses a cable between both sides of one point', () => {
    expect(listRuleIds(checkCandidate(['bncPanel/front-1', 'bncPanel/rear-1']))).toEqual([
      'self-loop',
    ]);
  });

  it('checks the devices that a patch cord joins', () => {
    const wires: Wire[] = [
      ['camera12g/sdi-out', 'bncPanel/rear-1'],
      ['bncPanel/rear-2', 'monitor3g/sdi-in-1'],
    ];

    expect(listRuleIds(checkCandidate(['bncPanel/front-2', 'bncPanel/front-1'], wires))).toEqual([
      'rate-exceeded',
    ]);
  });

  it('refuses two outputs on one point', () => {
    const check = checkCandidate(
      ['camera3g/sdi-out', 'bncPanel/front-1'],
      [['camera12g/sdi-out', 'bncPanel/rear-1']],
    );

    expect(listRuleIds(check)).toEqual(['direction-mismatch']);
  });

  it('accepts any length while the source is unknown', () => {
    expect(
      checkCandidate(['bncPanel/rear-1', 'monitor12g/sdi-in-1', { overrideLengthM: 100 }]).status,
    ).toBe('ok');
  });

  it('disables the normal that the new cable breaks', () => {
    const wires: Wire[] = [
      ['preamplifier/out-1', 'patchbay/rear-upper-1'],
      ['patchbay/rear-lower-1', 'compressor/in-1'],
    ];

    expect(checkCandidate(['preamplifier/out-2', 'patchbay/front-lower-1'], wires).status).toBe(
      'ok',
    );
  });
});

describe('reasons', () => {
  it('puts direction before a self-loop', () => {
    expect(listRuleIds(checkCandidate(['router/sdi-out-1', 'router/sdi-out-2']))).toEqual([
      'direction-mismatch',
      'self-loop',
    ]);
  });

  it('states direction and level for a mic input on a line input', () => {
    expect(listRuleIds(checkCandidate(['preamplifier/mic-in-1', 'compressor/in-1']))).toEqual([
      'direction-mismatch',
      'level-mismatch',
    ]);
  });

  it('names the signal that a router carries, not the fastest that it could', () => {
    const { violations } = checkCandidate(
      ['router/sdi-out-1', 'display/hdmi-in-1'],
      [['camera3g/sdi-out', 'router/sdi-in-1']],
    );

    expect(violations).toMatchObject([{ parameters: { source: { name: '3G-SDI' } } }]);
  });

  it('names the rate at which a capped camera runs', () => {
    const { violations } = checkCandidate(
      ['camera12g/sdi-out', 'display/hdmi-in-1'],
      [],
      CAPPED_AT_3G,
    );

    expect(violations).toMatchObject([{ parameters: { source: { name: '3G-SDI' } } }]);
  });

  it('names an open patch point by its connector', () => {
    const { violations } = checkCandidate(['microphone/out', 'bncPanel/front-1']);

    expect(violations).toMatchObject([{ parameters: { destination: { id: 'bnc' } } }]);
  });

  it('states the limit of an optical cable for an HDMI run that no type covers', () => {
    const check = checkCandidate([
      'laptop/hdmi-out',
      'display/hdmi-in-1',
      { overrideLengthM: 150 },
    ]);

    expect(check.violations).toMatchObject([{ parameters: { limit: { lengthM: 100 } } }]);
  });

  it('states nothing further after a signal mismatch', () => {
    expect(listRuleIds(checkCandidate(['laptop/hdmi-out', 'router/sdi-in-1']))).toEqual([
      'signal-mismatch',
    ]);
  });
});

describe('options', () => {
  it('leaves an accepted rule out of the status', () => {
    const check = checkCandidate([
      'microphone/out',
      'compressor/in-1',
      { acceptedRuleIds: ['level-mismatch'] },
    ]);

    expect(check).toMatchObject({
      status: 'ok',
      acceptedViolations: [{ ruleId: 'level-mismatch' }],
    });
  });

  it('ignores the acceptance of a rule that prevents damage', () => {
    expect(
      checkCandidate(['amplifier/out-1', 'compressor/in-1', { acceptedRuleIds: ['speaker-level'] }])
        .status,
    ).toBe('error');
  });

  it('never connects a socket to itself', () => {
    expect(
      checkCandidate(['bncPanel/front-1', 'bncPanel/front-1', { acceptedRuleIds: ['self-loop'] }])
        .status,
    ).toBe('error');
  });

  it('does not count the ignored cable as occupying its socket', () => {
    const graph = createGraphFromWires([['camera3g/sdi-out', 'router/sdi-in-1']]);
    const ignoredCableId = getCable(graph, 'V001').id;

    expect(checkWire(graph, 'camera3g/sdi-out', 'router/sdi-in-2', { ignoredCableId }).status).toBe(
      'ok',
    );
  });

  it('refuses a cable type that does not fit', () => {
    expect(
      listRuleIds(checkCandidate(['camera3g/sdi-out', 'router/sdi-in-1', { cableTypeId: 'hdmi' }])),
    ).toEqual(['no-matching-cable']);
  });
});

it('accepts a second receiver on one transmitter', () => {
  const check = checkCandidate(
    ['sennheiser-sr-iem-g4/radio', 'sennheiser-em-100-g4/radio'],
    [['sennheiser-sr-iem-g4/radio', 'sennheiser-ek-iem-g4/radio']],
  );

  expect(check.status).toBe('ok');
});

it("prefers a device's SDI rate to the setup's", () => {
  const content = {
    setup: { maxSdiRateGbps: 1.485 },
    instances: [createInstance('camera12g', DEVICE_IDS.camera12g, { maxSdiRateGbps: 5.94 })],
  };

  expect(checkCandidate(['camera12g/sdi-out', 'router/sdi-in-1'], [], content).signal?.id).toBe(
    'sdi-6g',
  );
});

it('checks a custom device that has no optional field', () => {
  const customDevices = [createCustomDevice('custom', { sockets: [{ id: 'in' }] })];

  expect(
    listRuleIds(checkCandidate(['camera12g/sdi-out', 'custom/in'], [], { customDevices })),
  ).toEqual(['rate-exceeded']);
});

it('returns no check for a stored cable without an end', () => {
  const cable = createCable('camera/sdi-out', 'deleted/in');
  const graph = createGraph({
    instances: [createInstance('camera', DEVICE_IDS.camera3g)],
    cables: [cable],
  });

  expect(checkCable(graph, cable)).toBeUndefined();
});
