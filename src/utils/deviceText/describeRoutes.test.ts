import { createCustomDevice } from '../../../dev/factories/devices';
import { createLocalization } from '../../../dev/factories/localization';
import { describeRoutes } from './describeRoutes';

function describeTestRoutes(routes, direction = 'in') {
  const sockets = ['A 1', 'A 2', 'B 1', 'B 2'].map((id) => ({ id, direction }));
  return describeRoutes(createCustomDevice('device', { sockets, routes }), createLocalization());
}

it('describes a matrix by its ranges', () => {
  const [{ sentence }] = describeTestRoutes([
    { mode: 'matrix', fromSocketIds: ['A 1', 'A 2'], toSocketIds: ['B 1', 'B 2'] },
  ]);

  expect(sentence).toBe('A 1–2 can reach any of B 1–2');
});

it('merges the points of a patch panel into one description', () => {
  const routes = [1, 2].map((number) => ({
    mode: 'fixed',
    fromSocketIds: [`A ${number}`],
    toSocketIds: [`B ${number}`],
  }));

  expect(describeTestRoutes(routes, 'bidi')).toMatchObject([
    {
      sentence: 'Links A 1–2 with B 1–2, both ways',
      remarks: ['Each socket reaches its partner only.'],
    },
  ]);
});

it('names the socket that breaks a normalled route', () => {
  const [{ remarks }] = describeTestRoutes([
    { mode: 'fixed', fromSocketIds: ['A 1'], toSocketIds: ['B 1'], breakSocketIds: ['B 2'] },
  ]);

  expect(remarks).toEqual(['A cable in B 2 breaks the link.']);
});
