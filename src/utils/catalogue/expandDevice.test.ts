import { expandDevice } from './expandDevice';

/** Expands one socket entry on a panel of 100 × 100 mm. */
function expandSockets(fields) {
  const socket = {
    id: 'in-{n}',
    label: 'IN {n}',
    profile: 'sdi-3g',
    direction: 'in',
    xMm: 10,
    yMm: 20,
    ...fields,
  };
  const panel = { side: 'rear', widthMm: 100, heightMm: 100, sockets: [socket] };
  return expandDevice({ id: 'device', panels: [panel] }).sockets;
}

function expandRoute(route) {
  return expandDevice({ id: 'device', panels: [], routes: [{ mode: 'fixed', ...route }] }).routes;
}

describe('sockets', () => {
  const grid = { count: 4, pitchMm: 20, rowCount: 2, rowPitchMm: 30 };

  it('take their fields from the profile', () => {
    expect(expandSockets({})).toMatchObject([
      { connectorTypeId: 'bnc', level: 'digital', maxRateGbps: 2.97 },
    ]);
  });

  it('override a field of the profile', () => {
    expect(expandSockets({ connectorTypeId: 'hd-bnc' })[0].connectorTypeId).toBe('hd-bnc');
  });

  it('derive the maximum rate from their own signals', () => {
    expect(expandSockets({ signalTypeIds: ['sdi-hd'] })[0].maxRateGbps).toBe(1.485);
  });

  it('keep an explicit maximum rate', () => {
    expect(expandSockets({ maxRateGbps: 2 })[0].maxRateGbps).toBe(2);
  });

  it('are numbered along each row by default', () => {
    expect(expandSockets(grid)[1]).toMatchObject({ id: 'in-2', x: 0.3, y: 0.2 });
  });

  it('are numbered down each column on request', () => {
    expect(expandSockets({ ...grid, order: 'column' })[1]).toMatchObject({
      id: 'in-2',
      x: 0.1,
      y: 0.5,
    });
  });

  it('advance the label and the router port by numberStep', () => {
    const sockets = expandSockets({ count: 2, firstNumber: 5, numberStep: 2, routerPortIndex: 4 });

    expect(sockets).toMatchObject([
      { label: 'IN 5', routerPortIndex: 4 },
      { label: 'IN 7', routerPortIndex: 6 },
    ]);
  });

  it('add rowRotationDeg for each further row', () => {
    const sockets = expandSockets({ ...grid, rotationDeg: 180, rowRotationDeg: 180 });

    expect(sockets.map((socket) => socket.rotationDeg)).toEqual([180, 180, 0, 0]);
  });

  it('throw on an unknown profile', () => {
    expect(() => expandSockets({ profile: 'sdi-99g' })).toThrow('unknown profile sdi-99g');
  });
});

describe('routes', () => {
  it('expand ascending and descending id ranges', () => {
    expect(expandRoute({ from: ['in-{1..2}'], to: ['out-{10..9}'] })).toMatchObject([
      { fromSocketIds: ['in-1', 'in-2'], toSocketIds: ['out-10', 'out-9'] },
    ]);
  });

  it('expand to one route a position when pairwise', () => {
    const routes = expandRoute({
      from: ['a{1..2}'],
      to: ['b{1..2}'],
      breaks: ['c{1..2}'],
      isPairwise: true,
    });

    expect(routes).toMatchObject([
      { fromSocketIds: ['a1'], toSocketIds: ['b1'], breakSocketIds: ['c1'] },
      { fromSocketIds: ['a2'], toSocketIds: ['b2'], breakSocketIds: ['c2'] },
    ]);
  });
});
