import { rm } from 'node:fs/promises';
import { bundleServer } from './bundleServer';

const outputDirectory = 'apps/server/dist';

await rm(outputDirectory, { recursive: true, force: true });
await bundleServer(outputDirectory);
console.log(`Built the server in ${outputDirectory}.`);
