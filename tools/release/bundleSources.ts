import path from 'node:path';

const SHIPPED_PATH_PATTERN = /^(app|core|node_modules)\//;
/** Metro generates this module, which has no file. */
const METRO_PRELUDE = '__prelude__';

/**
 * Returns the entries of a source map's `sources` that are outside app/, core/ and node_modules/,
 * relative to `rootDirectory`.
 */
export function findForbiddenSources(sources: string[], rootDirectory: string): string[] {
  return sources
    .filter(source => path.basename(source) !== METRO_PRELUDE)
    .map(source => path.relative(rootDirectory, source).replaceAll(path.sep, '/'))
    .filter(relativePath => !SHIPPED_PATH_PATTERN.test(relativePath));
}

/** Returns the names of the npm packages that have a file in `sources`. */
export function getBundledPackageNames(sources: string[]): string[] {
  const packageNames = sources.flatMap(source => {
    const match = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source.replaceAll(path.sep, '/'));
    return match?.[1] ?? [];
  });
  return [...new Set(packageNames)];
}
