import { createCustomDevice } from '../../../dev/factories/devices';
import { createInstance } from '../../../dev/factories/records';
import { checkCandidate, listRuleIds, type Wire } from '../../../dev/factories/wiring';

it('shares one PoE budget among the ports of a switch', () => {
  const wires: Wire[] = [
    ['networkSwitch/port-1', 'poeDevice-1/ethernet'],
    ['networkSwitch/port-2', 'poeDevice-2/ethernet'],
  ];
  const socket = {
    connectorTypeId: 'rj45',
    signalTypeIds: ['ethernet-1g'],
    poeDemandClass: 4,
    loadW: 50,
  };
  const content = {
    customDevices: [
      createCustomDevice('load', { sockets: [{ id: 'ethernet', direction: 'bidi', ...socket }] }),
    ],
    instances: [1, 2, 3].map((number) => createInstance(`poeDevice-${number}`, 'load')),
  };

  const check = checkCandidate(['networkSwitch/port-3', 'poeDevice-3/ethernet'], wires, content);

  expect(check.violations).toMatchObject([{ parameters: { load: 150, capacity: 125 } }]);
});

it('refuses 230 V on a 120 V power strip that feeds a wide-range device', () => {
  const check = checkCandidate(
    ['generic-mains-outlet-schuko/out', 'furman-pl-8c/in'],
    [['furman-pl-8c/out-1', 'router/power']],
  );

  expect(listRuleIds(check)).toEqual(['mains-voltage-mismatch']);
});

it('refuses a USB power supply on a USB-A host port', () => {
  const check = checkCandidate(['generic-power-supply-usb-c/out', 'laptop/usb-a-1']);

  expect(listRuleIds(check)).toEqual(['direction-mismatch']);
});

it('counts a device with two inlets on one supply once', () => {
  const wires: Wire[] = [
    ['ups/out-1', 'crown-cdi-4-1200/power'],
    ['ups/out-2', 'danteStageBox/power-a'],
  ];

  const check = checkCandidate(['ups/out-3', 'danteStageBox/power-b'], wires);

  expect(check.violations).toMatchObject([{ parameters: { load: 1300 + 60 } }]);
});
