import licenses from '../../assets/about/licenses.json';
import release from '../../assets/about/release.json';
import manifest from '../../package.json';

describe('the files that `npm run about:generate` writes', () => {
  it('have the version of package.json', () => {
    expect(release.version).toBe(manifest.version);
  });

  it('have a notice for every dependency', () => {
    const expectedNames = Object.entries(manifest.dependencies).map((entry) => entry.join(' '));

    expect(licenses.notices.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
  });
});
