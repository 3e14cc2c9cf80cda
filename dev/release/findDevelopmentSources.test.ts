import { findDevelopmentSources } from './findDevelopmentSources';

function createSourceMap(sources) {
  return { sections: sources.map(source => ({ map: { sources: [source] } })) };
}

it('finds modules from dev/ and test files', () => {
  const sources = ['/index.js', '/dev/testLogins.json', '/src/App.test.tsx'];

  expect(findDevelopmentSources(createSourceMap(sources))).toEqual([
    '/dev/testLogins.json',
    '/src/App.test.tsx',
  ]);
});

it('accepts a directory named dev inside a package', () => {
  const sources = ['/index.js', '/node_modules/library/dev/index.js'];

  expect(findDevelopmentSources(createSourceMap(sources))).toEqual([]);
});

it('refuses a source map whose paths do not start at the project root', () => {
  const sources = ['/home/meguri/index.js', '/home/meguri/dev/testLogins.json'];

  expect(() => findDevelopmentSources(createSourceMap(sources))).toThrow(
    'must include /index.js',
  );
});
