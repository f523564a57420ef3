import { describeReport, readOnce } from '../../unit/check.js';
import { createDriver } from '../../unit/drivers/index.js';
import { stopRequested } from './signals.js';

async function check(driver, { json }) {
  const report = await readOnce(driver);
  console.log(json ? JSON.stringify(report) : describeReport(report).join('\n'));
}

async function run(driver, { relay, serial, dataDir }) {
  const stopping = stopRequested();
  const { startUnit } = await import('../../unit/start.js');
  const secret = process.env.HVAC_UNIT_SECRET?.trim();
  const stop = startUnit({ relayUrl: relay, serial, secret, driver, dataDir, say: console.log });
  await stopping;
  await stop();
}

export async function unit(options, command) {
  if (options.json && !options.check) command.error('--json goes with --check');
  if (!options.check && !(options.relay && options.serial)) {
    command.error('Give --relay and --serial to run the unit, or --check to read the equipment');
  }
  const dataDir = process.env.HVAC_DATA_DIR || 'hvac-data';
  const driver = await createDriver(options.driver, {
    ...options,
    dataDir,
    // A check keeps standard output for what it found.
    say: options.check ? console.error : console.log,
  });
  await (options.check ? check : run)(driver, { ...options, dataDir });
}
