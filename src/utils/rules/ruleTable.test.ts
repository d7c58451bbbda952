import type { SetupContent } from '../../../dev/factories/graph';
import { createLocalization } from '../../../dev/factories/localization';
import { checkCandidate, listRuleIds, type Wire } from '../../../dev/factories/wiring';
import type { RuleId } from '../../types/rules';
import { describeViolation } from './describeViolation';
import { canAcceptRule, RULES } from './ruleTable';

interface Scenario {
  candidate: Wire;
  wires?: Wire[];
  content?: SetupContent;
}

interface RuleCase extends Scenario {
  correction: Partial<Scenario>;
  reason: string;
}

const RULE_CASES: Record<RuleId, RuleCase> = {
  'direction-mismatch': {
    candidate: ['camera12g/sdi-out', 'router/sdi-out-1'],
    correction: { candidate: ['camera12g/sdi-out', 'router/sdi-in-1'] },
    reason: 'Both are outputs.',
  },
  'self-loop': {
    wires: [['ups/out-1', 'powerStrip/in']],
    candidate: ['powerStrip/out-1', 'ups/in'],
    content: { setup: { mainsRegion: 'northAmerica' } },
    correction: { wires: [] },
    reason: 'This feeds the device back into itself.',
  },
  'signal-mismatch': {
    candidate: ['behringer-s16/aes50-a', 'danteStageBox/dante-primary'],
    correction: { candidate: ['behringer-s16/aes50-a', 'behringer-x32/aes50-a'] },
    reason: 'AES50 into Dante won’t work.',
  },
  'speaker-level': {
    candidate: ['amplifier/out-1', 'compressor/in-1'],
    correction: { candidate: ['amplifier/out-1', 'jbl-control-25-1/in'] },
    reason: 'Speaker level will damage this input.',
  },
  'level-mismatch': {
    candidate: ['microphone/out', 'compressor/in-1'],
    correction: { candidate: ['preamplifier/out-1', 'compressor/in-1'] },
    reason: 'Wrong level: Mic into Line.',
  },
  'mains-voltage-mismatch': {
    candidate: ['powerStrip/out-1', 'dbx-286s/power'],
    correction: { content: { setup: { mainsRegion: 'northAmerica' } } },
    reason: '230 V mains, but the unit is rated 120 V.',
  },
  'dc-voltage-mismatch': {
    candidate: ['generic-power-supply-24v/out', 'poeCamera/dc-in'],
    correction: { candidate: ['generic-power-supply-12v/out', 'poeCamera/dc-in'] },
    reason: 'Supply gives 24 V DC, unit needs 12 V.',
  },
  'dc-polarity-mismatch': {
    candidate: [
      'generic-power-supply-9v-centre-negative/out',
      'blackmagic-mini-converter-updowncross-hd/dc-in',
    ],
    correction: { candidate: ['generic-power-supply-9v-centre-negative/out', 'boss-ds-1/power'] },
    reason: 'DC polarity is reversed.',
  },
  'port-role-mismatch': {
    candidate: ['laptop/usb-a-1', 'laptop-2/usb-a-1'],
    correction: { candidate: ['laptop/usb-a-1', 'behringer-s16/usb'] },
    reason: 'Both ends are hosts; you need one host and one device.',
  },
  'rate-exceeded': {
    candidate: ['camera12g/sdi-out', 'monitor3g/sdi-in-1'],
    correction: { content: { setup: { maxSdiRateGbps: 2.97 } } },
    reason: 'Source runs 12G-SDI, input only takes 3G-SDI.',
  },
  'sdi-3g-level-mismatch': {
    candidate: ['generic-sdi-camera-level-b/sdi-out', 'generic-sdi-monitor-level-a/sdi-in'],
    correction: { candidate: ['generic-sdi-camera-level-b/sdi-out', 'monitor12g/sdi-in-1'] },
    reason: '3G Level B into a Level A input.',
  },
  'sample-rate-mismatch': {
    candidate: ['midas-pro1/aes50-1', 'behringer-s16/aes50-a'],
    correction: { candidate: ['midas-dl32/aes50-a', 'behringer-s16/aes50-a'] },
    reason: 'No common sample rate: 96 against 44.1/48 kHz.',
  },
  'fibre-mode-mismatch': {
    candidate: [
      'blackmagic-mini-converter-optical-fiber-12g/optical-out',
      'generic-fibre-patch-panel-24-multi/rear-1',
    ],
    correction: {
      candidate: [
        'blackmagic-mini-converter-optical-fiber-12g/optical-out',
        'generic-fibre-patch-panel-24-single/rear-1',
      ],
    },
    reason: 'Single-mode and multimode don’t mix.',
  },
  'no-matching-cable': {
    candidate: ['poeCamera/optical', 'router/sdi-in-1'],
    correction: { candidate: ['poeCamera/sdi-out-1', 'router/sdi-in-1'] },
    reason: 'No cable goes from SFP cage to BNC.',
  },
  'pinout-mismatch': {
    candidate: [
      'merging-hapi-mkii/aes-1-8',
      'aja-ki-pro-ultra-12g/aes',
      { cableTypeId: 'db25-tascam-yamaha' },
    ],
    correction: { candidate: ['merging-hapi-mkii/aes-1-8', 'aja-ki-pro-ultra-12g/aes'] },
    reason: 'Wrong pinout: needs a Tascam-to-Tascam cable.',
  },
  'max-run-exceeded': {
    candidate: ['camera12g/sdi-out', 'router/sdi-in-1', { overrideLengthM: 70.5 }],
    correction: { candidate: ['camera12g/sdi-out', 'router/sdi-in-1', { overrideLengthM: 70 }] },
    reason: '70.5 m is too long for 12G-SDI; the limit is 70 m.',
  },
  'socket-occupied': {
    wires: [['router/sdi-out-6', 'monitor12g/sdi-in-1']],
    candidate: ['router/sdi-out-6', 'monitor3g/sdi-in-1'],
    correction: { candidate: ['router/sdi-out-7', 'monitor3g/sdi-in-1'] },
    reason: 'Already patched to monitor12g.',
  },
  'supply-overload': {
    wires: [
      ['ups/out-1', 'powerStrip/in'],
      ['ups/out-2', 'crown-dci-4-300/power'],
    ],
    candidate: ['powerStrip/out-1', 'amplifier/power'],
    correction: { wires: [['ups/out-1', 'powerStrip/in']] },
    reason: 'ups overloaded: 950 W of 900 W.',
  },
  'phantom-hazard': {
    wires: [['royer-r-121/out', 'patchbay/rear-upper-1']],
    candidate: ['patchbay/rear-lower-1', 'preamplifier/mic-in-1'],
    correction: { wires: [], candidate: ['royer-r-121/out', 'preamplifier/mic-in-1'] },
    reason: '48 V can damage this source. Switch it off before patching.',
  },
  'redundant-network-bridged': {
    wires: [['networkSwitch/port-1', 'danteStageBox/dante-primary']],
    candidate: ['networkSwitch/port-2', 'danteStageBox/dante-secondary'],
    correction: { candidate: ['networkSwitch-2/port-1', 'danteStageBox/dante-secondary'] },
    reason: 'Primary and secondary share a network. Separate them.',
  },
  'poe-class-exceeded': {
    candidate: ['poeCamera/ethernet', 'networkSwitch/port-1'],
    correction: { wires: [['generic-power-supply-12v/out', 'poeCamera/dc-in']] },
    reason: 'Needs PoE++ (class 6), port supplies PoE+ (class 4). Use an injector or PSU.',
  },
  'phantom-missing': {
    candidate: [
      'neumann-tlm-103/out',
      'blackmagic-atem-mini-pro/mic-1',
      { acceptedRuleIds: ['balance-mismatch'] },
    ],
    correction: { candidate: ['neumann-tlm-103/out', 'preamplifier/mic-in-1'] },
    reason: 'Needs 48 V phantom; this input has none.',
  },
  'routed-rate-exceeded': {
    wires: [
      ['camera3g/sdi-out', 'router/sdi-in-1'],
      ['camera12g/sdi-out', 'router/sdi-in-2'],
    ],
    candidate: ['router/sdi-out-1', 'monitor3g/sdi-in-1'],
    correction: { candidate: ['router/sdi-out-1', 'monitor12g/sdi-in-1'] },
    reason: 'No picture if camera12g (12G-SDI) is routed here.',
  },
  'cable-rating-exceeded': {
    candidate: [
      'laptop/hdmi-out',
      'display/hdmi-in-1',
      { overrideLengthM: 10, cableTypeId: 'hdmi' },
    ],
    correction: { candidate: ['laptop/hdmi-out', 'display/hdmi-in-1', { overrideLengthM: 10 }] },
    reason: 'HDMI is marginal for HDMI 2.0 on this run.',
  },
  'impedance-mismatch': {
    candidate: ['camera3g/sdi-out', 'router/sdi-in-1', { cableTypeId: 'bnc-50' }],
    correction: { candidate: ['camera3g/sdi-out', 'router/sdi-in-1', { cableTypeId: 'bnc' }] },
    reason: 'Impedance mismatch: 75 Ω into 50 Ω.',
  },
  'hdcp-unsupported': {
    candidate: ['apple-tv-4k/hdmi-out', 'hdmiToSdi/hdmi-in'],
    correction: { candidate: ['apple-tv-4k/hdmi-out', 'display/hdmi-in-1'] },
    reason: 'Input has no HDCP; expect black.',
  },
  'channel-count-exceeded': {
    candidate: ['wohler-iam-audio-1-plus/aes-out-1-8', 'aja-ki-pro-ultra-12g/aes'],
    correction: {
      candidate: ['wohler-iam-audio-1-plus/aes-out-1-8', 'wohler-iam1-12g/aes-in-1-8'],
    },
    reason: 'Only 8 of 16 channels get through.',
  },
  'balance-mismatch': {
    candidate: ['display/audio-out', 'danteStageBox/in-1'],
    correction: { candidate: ['generic-di-box/out', 'danteStageBox/in-1'] },
    reason: 'Link runs unbalanced and may hum. Use a DI or isolator.',
  },
};

function checkScenario({ candidate, wires, content }: Scenario) {
  return checkCandidate(candidate, wires, content);
}

function listReasons(scenario: Scenario, language: 'en' | 'de') {
  const localization = createLocalization(language);
  return checkScenario(scenario).violations.map(
    (violation) => describeViolation(violation, localization).reason,
  );
}

it('has 28 rules', () => {
  expect(new Set(RULES.map(({ id }) => id)).size).toBe(28);
});

it('never accepts a rule for direction, signal type, a missing cable type or damage', () => {
  expect(RULES.map(({ id }) => id).filter((id) => !canAcceptRule(id))).toEqual([
    'direction-mismatch',
    'signal-mismatch',
    'speaker-level',
    'mains-voltage-mismatch',
    'dc-voltage-mismatch',
    'dc-polarity-mismatch',
    'no-matching-cable',
  ]);
});

describe.each(RULES)('$id', ({ id }) => {
  const ruleCase = RULE_CASES[id];

  it('fires on catalogue devices', () => {
    expect(listRuleIds(checkScenario(ruleCase))).toEqual([id]);
  });

  it('stays silent on the corrected setup', () => {
    expect(listRuleIds(checkScenario({ ...ruleCase, ...ruleCase.correction }))).toEqual([]);
  });

  it('states its reason in English', () => {
    expect(listReasons(ruleCase, 'en')).toEqual([ruleCase.reason]);
  });

  it('states its reason in German, with every value filled in', () => {
    const [reason] = listReasons(ruleCase, 'de');

    expect(reason).not.toBe(ruleCase.reason);
    expect(reason).not.toMatch(/\{\{|rules\./);
  });
});
