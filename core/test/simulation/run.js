import { liveTroubled } from './troubled-home.js';
import { liveAsTwins } from './twins.js';

// npm run simulate [-- HOME_WEEKS [FIRST_SEED]]: a week each, and a pair of twins for every 25.

const [count = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![count, firstSeed].every((number) => Number.isInteger(number) && number > 0)) {
  console.error('Give the number of home-weeks, and the first seed, as whole numbers');
  process.exit(1);
}

const totals = { failures: 0 };

function tally(seed, live) {
  try {
    for (const [name, number] of Object.entries(live()))
      totals[name] = (totals[name] ?? 0) + number;
  } catch (error) {
    console.error(`Seed ${seed} failed:`, error);
    totals.failures += 1;
    process.exitCode = 1;
  }
}

for (let seed = firstSeed; seed < firstSeed + count; seed++) {
  tally(seed, () => ({
    homeWeeks: 1,
    ...liveTroubled({ seed, keepsPlans: seed % 2 === 0, weeks: 1 }),
  }));
  const days = [30, 5, 10][seed % 3];
  if (seed % 25 === 0)
    tally(seed, () => ({ daysCutOff: days, twinChecks: liveAsTwins({ seed, days }) }));
}
console.table(totals);
