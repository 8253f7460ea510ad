import { expect, test } from 'vitest';
import { findForbiddenSources, getBundledPackageNames } from '../../tools/release/bundleSources';

test.each(['dev/LocalApi.ts', 'test/support/apiClient.ts', 'tools/a.ts', 'server/src/main.ts'])(
  'forbids %s in a release bundle',
  relativePath => {
    expect(findForbiddenSources([`/repo/${relativePath}`], '/repo')).toEqual([relativePath]);
  },
);

test('allows the app, core and packages, also in a repository under a dev directory', () => {
  const sources = [
    '__prelude__',
    '/dev/repo/app/index.js',
    '/dev/repo/core/src/days/localDate.ts',
    '/dev/repo/node_modules/library/tools/index.js',
  ];
  expect(findForbiddenSources(sources, '/dev/repo')).toEqual([]);
});

test('names each bundled package once, including scoped and nested ones', () => {
  const sources = [
    '/repo/app/index.js',
    '/repo/node_modules/@scope/first/index.js',
    '/repo/node_modules/@scope/first/lib/other.js',
    '/repo/node_modules/parent/node_modules/second/index.js',
  ];
  expect(getBundledPackageNames(sources)).toEqual(['@scope/first', 'second']);
});
