import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { installIfNeeded } from './install.js';
import { ROOT, npm, script } from './run.js';

// npm run check:package [-- tarball|git]: installs the package outside the checkout as docs/home.md
// says, and uses `home` and `try` from a browser. The git URL holds the last commit.

/** Each installs into `folder`, and resolves to the program's path. */
const INSTALLS = {
  async tarball(folder) {
    await npm(['pack', '--silent', '--pack-destination', folder]);
    const [tarball] = await readdir(folder);
    const flags = ['--global', '--prefix', folder, '--allow-scripts=better-sqlite3'];
    await npm(['install', ...flags, `./${tarball}`], { cwd: folder });
    return path.join(folder, 'bin', 'hvac-zone-control');
  },
  async git(folder) {
    const allowScripts = { 'better-sqlite3': true };
    await writeFile(path.join(folder, 'package.json'), JSON.stringify({ allowScripts }));
    const url = `git+${pathToFileURL(path.resolve(ROOT))}`;
    await npm(['install', '--allow-git=all', url], { cwd: folder });
    return path.join(folder, 'node_modules', '.bin', 'hvac-zone-control');
  },
};

await script(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(INSTALLS);
  if (!names.every((name) => name in INSTALLS)) throw new Error('Choose from: tarball, git');
  await installIfNeeded();
  const { launchBrowser } = await import('../e2e/support/browser.js');
  const { doHomeJob } = await import('../e2e/support/home-job.js');
  const { doMainJob, tryEnv } = await import('../e2e/support/main-job.js');
  const { launch, makeTempDir, removeDir } = await import('../test/support/processes.js');

  async function check(name, folder) {
    console.log(`\nInstalling from ${name}...`);
    await mkdir(folder);
    const program = await INSTALLS[name](folder);
    const start = (args, env) => launch(program, args, { env, cwd: folder });
    const env = await tryEnv(path.join(folder, 'try-data'));
    const browser = await launchBrowser();
    try {
      await doHomeJob(browser, path.join(folder, 'home-data'), start);
      await doMainJob(browser, () => start(['try'], env));
    } finally {
      await browser.close();
    }
    console.log(`"home" and "try" work from ${name}.`);
  }

  const scratch = await makeTempDir();
  try {
    for (const name of names) await check(name, path.join(scratch, name));
  } finally {
    await removeDir(scratch);
  }
});
