import { createSafeFileName } from './createSafeFileName';

it.each([
  ['keeps umlauts and symbols', 'Bühne „Süd“ → 75 Ω', 'Bühne „Süd“ → 75 Ω.pdf'],
  ['replaces forbidden characters', 'A/B: "Live"?', 'A B Live.pdf'],
  ['removes parent directories', '../../plan', 'plan.pdf'],
  ['replaces control characters', 'Studio\n\u0000A', 'Studio A.pdf'],
  ['avoids a Windows device name', 'AUX', 'AUX_.pdf'],
  ['falls back to the name of the app', '...', 'Loomplan.pdf'],
  ['cuts at 200 bytes between characters', '🎥'.repeat(80), `${'🎥'.repeat(50)}.pdf`],
])('%s', (_title, name, expected) => {
  expect(createSafeFileName(name, 'pdf')).toBe(expected);
});
