import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json';

/** `outputDirectory` must be inside `apps/server`, where Node finds the server's dependencies. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [
      'apps/server/src/main.ts',
      'apps/server/src/documents/pdfWorker.js',
      'apps/server/src/features/imports/spreadsheetWorker.js',
    ],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    // The domain package is TypeScript source, so it is bundled. Node loads the other dependencies.
    external: Object.keys(serverPackage.dependencies).filter((name) => name !== '@groundworks/domain'),
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
  });
}
