import { createRequire } from 'node:module';
import path from 'node:path';

const manifest = createRequire(import.meta.url).resolve('race-entry/package.json');

/** A file that ships with the package, found alike from the sources and from the bundle. */
export const packageFile = (...segments: string[]): string => path.join(path.dirname(manifest), ...segments);
