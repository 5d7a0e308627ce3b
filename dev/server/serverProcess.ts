import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';

export type ServerProcess = {
  child: ChildProcess;
  getOutput: () => string;
  /** Resolves to the first match in the output. Rejects if the process exits without one. */
  waitForOutput: (pattern: RegExp) => Promise<string>;
  waitForUrl: () => Promise<string>;
  /** Resolves to the exit code. */
  waitForExit: () => Promise<number | null>;
  /** Sends SIGTERM and resolves to the exit code. */
  stop: () => Promise<number | null>;
};

/** Runs a TypeScript server entry on a free loopback port, for tests and benchmarks. */
export const spawnServer = (
  entryPath: string,
  variables: NodeJS.ProcessEnv,
): ServerProcess => {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...variables},
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);

  const waitForOutput = (pattern: RegExp): Promise<string> =>
    new Promise((resolve, reject) => {
      const checkOutput = (): void => {
        const match = output.match(pattern);
        if (match) {
          child.stdout.off('data', checkOutput);
          resolve(match[0]);
        }
      };
      child.stdout.on('data', checkOutput);
      checkOutput();
      void exitCode.then(code =>
        reject(new Error(`${entryPath} exited with code ${code}: ${output}`)),
      );
    });

  return {
    child,
    getOutput: () => output,
    waitForOutput,
    waitForUrl: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
    waitForExit: () => exitCode,
    stop: () => {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
};
