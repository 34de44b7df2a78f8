import { rmSync } from 'node:fs';
import path from 'node:path';

import { context } from 'esbuild';

import { runExpoCli } from '../../../dev/expoCli';

/**
 * Playwright's global setup. Unless PREVIEW_URL names a running preview, exports the preview and
 * serves it on an ephemeral port. Returns the teardown function.
 */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const outputDirectory = path.resolve(__dirname, `../../../dev/dist/${process.pid}`);
  // A development build keeps React's warnings, which fail a test as console errors. The rendering
  // benchmark measures a production build.
  const modeFlags = process.argv.includes('--project=rendering') ? [] : ['--dev'];
  runExpoCli(['export', ...modeFlags, '--platform', 'web', '--output-dir', outputDirectory, 'dev']);

  const server = await context({});
  const { port } = await server.serve({
    host: '127.0.0.1',
    port: 0,
    servedir: outputDirectory,
    fallback: path.join(outputDirectory, 'index.html'),
  });
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;

  return async () => {
    await server.dispose();
    rmSync(outputDirectory, { recursive: true });
  };
}
