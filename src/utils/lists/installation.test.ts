import { createInstallSequence, getSocketRegion } from './installation';

describe('createInstallSequence', () => {
  const sections = [
    { id: 'video', rows: [{ id: 'V1' }, { id: 'V2' }] },
    { id: 'audio', rows: [{ id: 'V1' }, { id: 'A1' }] },
  ];

  it('lists a cable of two sections once', () => {
    expect(createInstallSequence(sections, 'video', 'V1')).toEqual({
      cableIds: ['V1', 'V2', 'A1'],
      startIndex: 0,
    });
  });

  it('continues in the section where it starts', () => {
    expect(createInstallSequence(sections, 'audio', 'V1')).toEqual({
      cableIds: ['V2', 'V1', 'A1'],
      startIndex: 1,
    });
  });
});

describe('getSocketRegion', () => {
  const panel = { widthMm: 400, heightMm: 40 };

  it('is centred on the socket', () => {
    expect(getSocketRegion(panel, { x: 0.25, y: 0.5 }, 100, 40).xMm).toBe(50);
  });

  it('stops at the edge of the panel', () => {
    expect(getSocketRegion(panel, { x: 0.99, y: 0.5 }, 100, 40).xMm).toBe(300);
  });

  it('is centred on a panel that is smaller', () => {
    expect(getSocketRegion(panel, { x: 0.5, y: 0.1 }, 100, 60).yMm).toBe(-10);
  });
});
