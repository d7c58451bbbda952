import { createLocalization } from '../../../dev/factories/localization';
import { checkCandidate, type Wire } from '../../../dev/factories/wiring';
import { describeConnection } from './describeConnection';

it.each<[Wire, string]>([
  [['camera12g/sdi-out', 'monitor12g/sdi-in-1'], '12G-SDI out → 12G-SDI in, 2.75 m estimated'],
  [
    ['camera3g/sdi-out', 'router/sdi-in-1', { overrideLengthM: 7.5 }],
    '3G-SDI out → 12G-SDI in, 7.5 m',
  ],
  [['audioInterface/in-1', 'microphone/out'], 'Mic out → Mic in, 2.75 m estimated'],
  [['laptop/ethernet', 'networkSwitch/port-1'], '1G Ethernet ↔ 1G Ethernet, 2.75 m estimated'],
  [['camera3g/sdi-out', 'bncPanel/rear-1'], '3G-SDI out → Patch point, 2.75 m estimated'],
])('describes %j as "%s"', (wire, expectedText) => {
  expect(describeConnection(checkCandidate(wire), createLocalization())).toBe(expectedText);
});

it("uses the user's language and unit", () => {
  const check = checkCandidate(['camera12g/sdi-out', 'monitor12g/sdi-in-1']);

  expect(describeConnection(check, createLocalization('de', 'ft'))).toBe(
    '12G-SDI-Ausgang → 12G-SDI-Eingang, 9 ft geschätzt',
  );
});
