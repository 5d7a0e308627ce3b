import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {exportBundle} from '@bhunadi/dev/scripts/exportBundle';

type AndroidExport = {
  modulePaths: string[];
  bundleByteCount: number;
  assetByteCount: number;
};

const getDirectoryByteCount = (directory: string): number =>
  readdirSync(directory).reduce(
    (byteCount, fileName) =>
      byteCount + statSync(path.join(directory, fileName)).size,
    0,
  );

/** Bundles the production entry as Gradle does for a release, with the debug information in a source map. */
export const inspectAndroidExport = async (
  flags: string[] = [],
): Promise<AndroidExport> => {
  const {outputDirectory, remove} = await exportBundle(
    'mobile',
    'https://api.example.org',
    ['--platform', 'android', '--source-maps', ...flags],
  );
  const metadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  const bundlePath = path.join(
    outputDirectory,
    metadata.fileMetadata.android.bundle,
  );
  const androidExport = {
    modulePaths: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
    bundleByteCount: statSync(bundlePath).size,
    assetByteCount: getDirectoryByteCount(path.join(outputDirectory, 'assets')),
  };
  await remove();
  return androidExport;
};
