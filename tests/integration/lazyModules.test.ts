import { build } from 'esbuild';

let modulesByPath;

/** Returns the modules and packages that the entry point and the routes reach by such imports. */
function listReachedPaths(importKinds) {
  const routePaths = Object.keys(modulesByPath).filter((path) => path.startsWith('app/'));
  const reachedPaths = new Set(['index.ts', ...routePaths]);
  for (const reachedPath of reachedPaths) {
    for (const { path, kind } of modulesByPath[reachedPath]?.imports ?? []) {
      if (importKinds.includes(kind)) reachedPaths.add(path);
    }
  }
  return [...reachedPaths];
}

function countImports(packageName, importKinds) {
  return listReachedPaths(importKinds).filter((path) => path.split('/')[0] === packageName).length;
}

beforeAll(async () => {
  const { metafile } = await build({
    entryPoints: ['index.ts', 'app/**/*.tsx'],
    bundle: true,
    packages: 'external',
    loader: { '.css': 'empty', '.png': 'empty' },
    metafile: true,
    outdir: 'dist',
    write: false,
  });
  modulesByPath = metafile.inputs;
});

describe.each(['node-forge', 'mqtt', 'react-native-sortables'])('%s', (packageName) => {
  it('is not evaluated at startup or by opening a route', () => {
    expect(countImports(packageName, ['import-statement', 'require-call'])).toBe(0);
  });

  it('is loaded by a dynamic import', () => {
    expect(countImports(packageName, ['import-statement', 'dynamic-import'])).toBeGreaterThan(0);
  });
});
