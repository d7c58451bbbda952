import { createCustomDevice } from '../../../dev/factories/devices';
import type { SetupContent } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { createInstance, createLocation } from '../../../dev/factories/records';
import { DEVICE_IDS } from '../../../dev/factories/testDeviceIds';
import {
  checkWire,
  createGraphFromWires,
  getCable,
  type Wire,
} from '../../../dev/factories/wiring';
import type { Fix, FixSubject } from '../../types/fixes';
import { previewChanges } from '../graph/createSetupGraph';
import { listSetupProblems } from '../problems/listSetupProblems';
import { checkCable } from '../rules/checkConnection';
import { describeFix } from './describeFix';
import { listFixes } from './listFixes';

const localization = createLocalization();
const TOO_FAST: Wire = ['camera12g/sdi-out', 'monitor3g/sdi-in-1'];

function createRefusal(
  [firstKey, secondKey, options]: Wire,
  wires: Wire[] = [],
  content?: SetupContent,
) {
  const graph = createGraphFromWires(wires, [firstKey, secondKey], content);
  return { graph, check: checkWire(graph, firstKey, secondKey, options) };
}

function createStoredSubject(wire: Wire) {
  const graph = createGraphFromWires([wire]);
  const cable = getCable(graph, 'V001');
  return { graph, cable, check: checkCable(graph, cable)! };
}

function applyFix(subject: FixSubject, kind: Fix['kind']) {
  const fix = listFixes(subject, localization).find((candidate) => candidate.kind === kind);
  if (!fix) throw new Error(`No fix of kind ${kind}`);
  const graph = previewChanges(subject.graph, fix.changes);
  return {
    graph,
    cables: [...graph.cables.values()],
    addedInstance: [...graph.instances.values()].find(({ id }) => !subject.graph.instances.has(id)),
    problems: listSetupProblems(graph),
  };
}

function listConverters(wire: Wire) {
  return listFixes(createRefusal(wire), localization).flatMap((fix) =>
    fix.kind === 'insertConverter' ? fix.device : [],
  );
}

describe.each(['capDeviceRate', 'capSetupRate'] as const)('%s', (kind) => {
  it('connects a refused pair', () => {
    expect(applyFix(createRefusal(TOO_FAST), kind)).toMatchObject({
      cables: [{ acceptedRuleIds: [] }],
      problems: [],
    });
  });

  it('makes a stored cable valid', () => {
    expect(applyFix(createStoredSubject(TOO_FAST), kind).problems).toEqual([]);
  });
});

it('caps the camera, not the amplifier that repeats it', () => {
  const subject = createRefusal(
    ['distributionAmplifier/sdi-out-1', 'monitor3g/sdi-in-1'],
    [['camera12g/sdi-out', 'distributionAmplifier/sdi-in']],
  );

  expect(applyFix(subject, 'capDeviceRate').graph.instances.get('camera12g')?.maxSdiRateGbps).toBe(
    2.97,
  );
});

it('caps a 12G camera at 3G for a run of 100 m', () => {
  const subject = createRefusal([
    'camera12g/sdi-out',
    'monitor12g/sdi-in-1',
    { overrideLengthM: 100 },
  ]);

  const { graph } = applyFix(subject, 'capDeviceRate');

  expect(graph.instances.get('camera12g')?.maxSdiRateGbps).toBe(2.97);
});

it('changes a long passive HDMI cable to an optical one', () => {
  const subject = createStoredSubject([
    'laptop/hdmi-out',
    'display/hdmi-in-1',
    { cableTypeId: 'hdmi', overrideLengthM: 20 },
  ]);

  expect(applyFix(subject, 'changeCableType').cables).toMatchObject([
    { cableTypeId: 'hdmi-optical' },
  ]);
});

it('offers nothing for two outputs', () => {
  expect(listFixes(createRefusal(['camera3g/sdi-out', 'router/sdi-out-1']), localization)).toEqual(
    [],
  );
});

describe('Insert converter', () => {
  it.each<[string, Wire]>([
    ['HDMI to SDI', ['laptop/hdmi-out', 'monitor3g/sdi-in-1']],
    ['SDI to HDMI', ['camera12g/sdi-out', 'display/hdmi-in-1']],
    ['12G to 3G', TOO_FAST],
    ['microphone to line', ['microphone/out', 'compressor/in-1']],
    ['mains to DC', ['powerStrip/out-1', 'poeCamera/dc-in']],
  ])('converts %s with two valid cables', (_name, wire) => {
    const { cables, problems } = applyFix(createRefusal(wire), 'insertConverter');

    expect(cables).toHaveLength(2);
    expect(problems).toEqual([]);
  });

  it.each([
    ['northAmerica', true],
    ['europe', false],
  ] as const)('offers a 120 V preamplifier in %s: %s', (mainsRegion, isExpected) => {
    const subject = createRefusal(['microphone/out', 'compressor/in-1'], [], {
      setup: { mainsRegion },
    });

    const fixIds = listFixes(subject, localization).map(({ id }) => id);

    expect(fixIds.includes('insertConverter/dbx-286s')).toBe(isExpected);
  });

  it('is titled "Insert power supply" between mains and DC', () => {
    const [fix] = listFixes(createRefusal(['powerStrip/out-1', 'poeCamera/dc-in']), localization);

    expect(describeFix(fix!, localization).title).toBe('Insert power supply');
  });

  it('offers a stage box between a microphone and an AES50 port', () => {
    expect(listConverters(['microphone/out', 'behringer-x32/aes50-a'])[0].category).toBe(
      'stageBox',
    );
  });

  it.each<[string, Wire]>([
    ['generic-poe-injector', ['networkSwitch/port-1', 'poeCamera/ethernet']],
    ['generic-usb-c-hdmi-adapter', ['laptop/usb-c-1', 'display/hdmi-in-1']],
  ])('offers %s first for %j', (expectedId, wire) => {
    expect(listConverters(wire)[0].id).toBe(expectedId);
  });

  it('offers an extender, although its output repeats its input', () => {
    const devices = listConverters(['laptop/hdmi-out', 'epson-eb-l690u/hdbaset']);

    expect(devices.map(({ id }) => id)).toContain('extron-dtp-hdmi-230-tx');
  });

  it('offers no encoder for the sake of its monitor output', () => {
    expect(listConverters(TOO_FAST).map(({ category }) => category)).not.toContain('streaming');
  });

  it('offers no power amplifier for the sake of its Dante output', () => {
    const devices = listConverters(['compressor/out-1', 'danteStageBox/dante-primary']);

    expect(devices.map(({ category }) => category)).not.toContain('amplifier');
  });

  it('offers only accessories, such as a DI box, for an unbalanced link', () => {
    const devices = listConverters(['laptop/headphones', 'behringer-x32/in-1']);

    expect(new Set(devices.map(({ category }) => category))).toEqual(new Set(['accessory']));
  });

  it('moves a PoE++ camera to a port that supplies its class', () => {
    const subject = createRefusal(['networkSwitch/port-1', 'poeCamera/ethernet']);

    const { graph, cables } = applyFix(subject, 'insertConverter');

    expect(checkCable(graph, cables[1]).sourceSocket.poeSupplyClass).toBeGreaterThanOrEqual(6);
  });

  it.each<[string, Wire]>([
    ['a picture into a control port', ['laptop/hdmi-out', 'router/ethernet']],
    ['a marginal run', ['laptop/usb-c-1', 'blackmagic-ultrastudio-hd-mini/thunderbolt']],
  ])('offers no device for %s', (_name, wire) => {
    expect(listConverters(wire)).toEqual([]);
  });

  it('offers a custom device first when it is the simplest', () => {
    const converter = createCustomDevice('custom-converter', {
      sockets: [
        { id: 'in', connectorTypeId: 'hdmi', signalTypeIds: ['hdmi-hd'] },
        { id: 'out', direction: 'out' },
      ],
      routes: [{ fromSocketIds: ['in'], toSocketIds: ['out'], mode: 'oneWayConvert' }],
    });
    const subject = createRefusal(['laptop/hdmi-out', 'monitor3g/sdi-in-1'], [], {
      customDevices: [converter],
    });

    expect(applyFix(subject, 'insertConverter').addedInstance?.catalogueDeviceId).toBe(
      'custom-converter',
    );
  });

  it('places the converter so that SDI covers the distance', () => {
    const subject = createRefusal(['camera3g/sdi-out', 'display/hdmi-in-1'], [], {
      locations: [createLocation(), createLocation({ id: 'stage', distanceM: 40, order: 1 })],
      instances: [createInstance('display', DEVICE_IDS.display, { locationId: 'stage' })],
    });

    expect(applyFix(subject, 'insertConverter').addedInstance?.locationId).toBe('stage');
  });

  it('keeps the number, label and length of a stored cable', () => {
    const subject = createStoredSubject([
      TOO_FAST[0],
      TOO_FAST[1],
      { label: 'Floor', overrideLengthM: 25 },
    ]);

    expect(applyFix(subject, 'insertConverter').cables).toMatchObject([
      { cableNumber: 'V001', label: 'Floor', overrideLengthM: 25 },
      { cableNumber: 'V002' },
    ]);
  });
});

describe('Connect anyway', () => {
  it('records the refusing rule on the new cable', () => {
    expect(applyFix(createRefusal(TOO_FAST), 'connectAnyway').cables).toMatchObject([
      { acceptedRuleIds: ['rate-exceeded'] },
    ]);
  });

  it('leaves no problem on the other cables of a patched run', () => {
    const subject = createRefusal(
      ['bncPanel/front-1', 'monitor3g/sdi-in-1'],
      [['camera12g/sdi-out', 'bncPanel/rear-1']],
    );

    expect(applyFix(subject, 'connectAnyway').problems).toEqual([]);
  });

  it('completes the move of a cable end', () => {
    const { graph } = createRefusal(TOO_FAST, [['camera12g/sdi-out', 'router/sdi-in-1']]);
    const movedCableId = getCable(graph, 'V001').id;
    const check = checkWire(graph, TOO_FAST[0], TOO_FAST[1], { ignoredCableId: movedCableId });

    expect(applyFix({ graph, check, movedCableId }, 'connectAnyway').cables).toMatchObject([
      { id: movedCableId, toSocketRef: { instanceId: 'monitor3g' } },
    ]);
  });

  it('is not offered for a connection that causes damage', () => {
    const fixes = listFixes(createRefusal(['amplifier/out-1', 'compressor/in-1']), localization);

    expect(fixes.map(({ kind }) => kind)).not.toContain('connectAnyway');
  });
});
