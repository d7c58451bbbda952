import { checkCandidate, listRuleIds, type Wire } from '../../../dev/factories/wiring';

it('warns about a trunk between the primary and the secondary switch', () => {
  const wires: Wire[] = [
    ['networkSwitch/port-1', 'danteStageBox/dante-primary'],
    ['networkSwitch-2/port-1', 'danteStageBox/dante-secondary'],
  ];

  const check = checkCandidate(['networkSwitch/port-9', 'networkSwitch-2/port-9'], wires);

  expect(listRuleIds(check)).toEqual(['redundant-network-bridged']);
});

it("counts a streaming encoder's network cable as data", () => {
  const check = checkCandidate(['blackmagic-web-presenter-hd/ethernet', 'networkSwitch/port-1']);

  expect(check.family).toBe('data');
});

it('refuses two switch ports without a common Ethernet speed', () => {
  const check = checkCandidate(['arista-7050sx3-48yc8/port-49', 'cisco-cbs350-24p-4g/port-25']);

  expect(listRuleIds(check)).toEqual(['signal-mismatch']);
});

it('selects the same protocol from either end', () => {
  const dantePort = 'bss-blu-da/dante-primary';
  const corePort = 'qsc-core-110f/lan-a';

  expect(checkCandidate([dantePort, corePort]).signal).toBe(
    checkCandidate([corePort, dantePort]).signal,
  );
});

it('names the speed of a Dante port that is too slow for the switch', () => {
  const check = checkCandidate(['danteStageBox/dante-primary', 'arista-7050sx3-48yc8/port-49']);

  expect(check.violations).toMatchObject([{ parameters: { source: { name: '1G Ethernet' } } }]);
});
