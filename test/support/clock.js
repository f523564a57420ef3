/** The real time, moved. What is skipped has really passed; a `step` only sets the clock. */
export function createClock() {
  let moved = 0;
  let skipped = 0;
  const clock = {
    now: () => Date.now() + moved,
    steady: () => performance.now() + skipped,
    skip(ms) {
      skipped += Math.max(0, ms);
      return (moved += ms);
    },
    skipTo: (time) => clock.skip(new Date(time) - clock.now()),
    step(ms) {
      // From here on, a server that starts is as wary of this clock as of a real one.
      clock.mayStartWrong = true;
      moved += ms;
    },
  };
  return clock;
}
