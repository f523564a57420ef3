import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { installIfNeeded } from './install.js';
import { ROOT, npm, script } from './run.js';

// Installs the package outside the checkout, from its tarball and from the last commit's git URL,
// and does the main job in a browser on each.

await script(async () => {
  await installIfNeeded();
  const { launchBrowser } = await import('../e2e/support/browser.js');
  const { doMainJob, tryEnv } = await import('../e2e/support/main-job.js');
  const { launch, makeTempDir, removeDir } = await import('../test/support/processes.js');

  async function check(name, source, folder) {
    console.log(`\nInstalling from the ${name}...`);
    await mkdir(folder);
    await writeFile(path.join(folder, 'package.json'), '{}');
    await npm(['install', source], { cwd: folder });
    const program = path.join(folder, 'node_modules', '.bin', 'hvac-zone-control');
    const env = await tryEnv(path.join(folder, 'data'));
    const browser = await launchBrowser();
    await doMainJob(browser, () => launch(program, ['try'], { env, cwd: folder })).finally(() =>
      browser.close(),
    );
    console.log(`The main job works from the ${name}.`);
  }

  const scratch = await makeTempDir();
  try {
    await npm(['pack', '--silent', '--pack-destination', scratch]);
    const [tarball] = await readdir(scratch);
    await check('tarball', path.join(scratch, tarball), path.join(scratch, 'from-tarball'));
    await check(
      'git URL',
      `git+${pathToFileURL(path.resolve(ROOT))}`,
      path.join(scratch, 'from-git'),
    );
  } finally {
    await removeDir(scratch);
  }
});
