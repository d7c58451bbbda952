import { createFlypackContent } from '../../../../dev/factories/flypack';
import { printDocuments } from '../../../../dev/factories/pdf';

it('prints two labels for each cable', async () => {
  const [page] = await printDocuments(['labels'], createFlypackContent());

  const numbers = page.lines.filter((line) => /^V\d+$/.test(line));
  expect(numbers.join(' ')).toBe('V001 V001 V002 V002 V003 V003 V004 V004');
});

it('swaps this end and the far end between the two labels of a cable', async () => {
  const [page] = await printDocuments(['labels'], createFlypackContent());

  const startIndex = page.lines.indexOf('V001');
  const deviceLines = page.lines
    .slice(startIndex, startIndex + 8)
    .map((line) => line.split(' · ')[0]);
  expect(deviceLines).toEqual([
    'V001',
    'Camera',
    '→ Router',
    'BNC 50 m',
    'V001',
    'Router',
    '← Camera',
    'BNC 50 m',
  ]);
});
