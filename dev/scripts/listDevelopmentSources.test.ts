import { listDevelopmentSources } from './listDevelopmentSources';

it('reports a file of dev/', () => {
  const sourcePaths = ['/loomplan/src/App.tsx', '/loomplan/dev/main.tsx'];

  expect(listDevelopmentSources(sourcePaths, '/loomplan')).toEqual(['dev/main.tsx']);
});

it('ignores other directories named dev', () => {
  const sourcePaths = ['/home/dev/loomplan/node_modules/library/dev/index.js'];

  expect(listDevelopmentSources(sourcePaths, '/home/dev/loomplan')).toEqual([]);
});
