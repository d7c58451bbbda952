import { parseLw2Line } from './parseLw2Line';

it.each([
  ['one-based inputs in output order', '(ALL 03 01 02)', { 0: 2, 1: 0, 2: 1 }],
  ['muted and locked outputs', '(ALL M03 L01 U02)', { 0: 2, 1: 0, 2: 1 }],
  ['the video layer of newer frames', '(ALLV 03 01 02 )', { 0: 2, 1: 0, 2: 1 }],
  ['a disconnected output as unknown', '(ALL 03 00 02)', { 0: 2, 2: 1 }],
])('reads %s', (_, line, expectedTable) => {
  const [{ routerInfo }, { crosspoints }] = parseLw2Line(line);

  expect(routerInfo).toEqual({ outputCount: 3 });
  expect(Object.fromEntries(crosspoints)).toEqual(expectedTable);
});

it.each(['(ALLA 01 02)', '(O06 I02)', ''])('ignores "%s"', (line) => {
  expect(parseLw2Line(line)).toEqual([]);
});

it.each([
  ['(ERR04)', 'queryRejected'],
  ['(ALL 01 X)', 'wrongProtocol'],
  ['login:', 'wrongProtocol'],
])('reports "%s" as %s', (line, reason) => {
  expect(parseLw2Line(line)).toEqual([{ kind: 'error', reason }]);
});
