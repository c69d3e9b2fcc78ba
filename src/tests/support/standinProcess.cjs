const { spawn } = require('node:child_process');

// The stand-in ends with the process that started it, however that one ends.
const END_WITH_PARENT = 'data:text/javascript,process.stdin.on("end",()=>process.exit()).resume()';

/** Starts a stand-in with these settings. Resolves to its address. */
exports.spawnStandin = (settings) =>
  new Promise((resolve, reject) => {
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', '--import', END_WITH_PARENT, 'standin/main.ts'],
      {
        env: { ...process.env, LOG_LEVEL: 'error', ...settings },
      },
    );
    child.stderr.on('data', (text) => process.stderr.write(text));
    child.on('exit', (code) => reject(new Error(`The stand-in ended with code ${code}`)));
    child.stdout.on('data', (text) => {
      const url = /ready at (\S+)/.exec(text)?.[1];
      if (!url) return;
      for (const handle of [child, child.stdin, child.stdout, child.stderr]) handle.unref();
      resolve(url);
    });
  });
