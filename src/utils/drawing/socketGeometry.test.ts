import { getSocketRectMm } from './socketGeometry';

const panel = { widthMm: 200, heightMm: 100 };
const hdmiSocket = { x: 0.25, y: 0.5, connectorTypeId: 'hdmi' };

it('centres the rectangle of the connector on the socket', () => {
  expect(getSocketRectMm(panel, hdmiSocket)).toEqual({
    xMm: 42.5,
    yMm: 47.2,
    widthMm: 15,
    heightMm: 5.6,
  });
});

it('swaps width and height for a quarter turn', () => {
  expect(getSocketRectMm(panel, { ...hdmiSocket, rotationDeg: 270 })).toMatchObject({
    widthMm: expect.closeTo(5.6),
    heightMm: expect.closeTo(15),
  });
});

it('keeps the size of a rotated round connector', () => {
  const socket = { ...hdmiSocket, connectorTypeId: 'xlr3-f', rotationDeg: 45 };

  expect(getSocketRectMm(panel, socket).widthMm).toBe(22);
});
