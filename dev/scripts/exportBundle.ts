import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

type BundleExport = {outputDirectory: string; remove: () => Promise<void>};

/** Runs a production `expo export` of a workspace into a temporary directory. */
export const exportBundle = async (
  workspace: 'mobile' | 'dev',
  apiUrl: string,
  flags: string[],
): Promise<BundleExport> => {
  const temporaryDirectory = await mkdtemp(
    path.join(tmpdir(), 'bhunadi-export-'),
  );
  const outputDirectory = path.join(temporaryDirectory, 'dist');
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--output-dir', outputDirectory, ...flags],
    {
      cwd: path.join(__dirname, '../..', workspace),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        // Metro caches in TMPDIR, and a shared cache would pass the inlined apiUrl to later builds.
        TMPDIR: temporaryDirectory,
      },
    },
  );
  return {
    outputDirectory,
    remove: () => rm(temporaryDirectory, {recursive: true}),
  };
};
