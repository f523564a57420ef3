import { REPORT_INTERVAL, Refusal, SECOND, createUnitSession, isRecord } from '#core';
import { newBoot } from './boot.js';
import { filesInMemory } from './plan-files.js';

// Early enough that a slow reading still arrives within the interval.
const REPORT_AFTER = REPORT_INTERVAL - 2 * SECOND;

const ignore = () => undefined;

function commandIn(payload) {
  try {
    const command = JSON.parse(payload.toString());
    return command.v === 1 && typeof command.id === 'string' && isRecord(command.set) && command;
  } catch {
    return false;
  }
}

/**
 * Runs a communication unit: it joins a relay `link` to a `driver`, as drivers/index.js describes
 * one, and keeps the plan in its `files`. `say(line)` hears when the equipment is lost and found.
 * Returns the function that stops it.
 */
export function runUnit({ link, driver, files = filesInMemory(), say = ignore }) {
  const session = createUnitSession({
    ...newBoot(),
    wallClock: Date.now,
    stored: files.load(),
    save: files.save,
  });
  let work = Promise.resolve();
  let reachable;
  let stopped = false;
  let pollTimer;
  const dueTimer = setTimeout(reportAfresh, REPORT_AFTER);

  function noteReachable(now, error) {
    const isNews = now !== (reachable ?? true);
    reachable = now;
    if (!isNews) return;
    say(
      now
        ? 'The equipment answers again'
        : `Cannot reach the equipment: ${error.message}. Still trying`,
    );
  }

  /** The equipment is given one thing to do at a time. While it fails, the unit says nothing. */
  function enqueue(task) {
    work = work.then(() => stopped || task()).catch((error) => noteReachable(false, error));
    return work;
  }

  async function report(result) {
    const reading = await driver.read();
    noteReachable(true);
    if (stopped) return;
    session.observe(reading);
    const news = session.nextReport(result);
    if (!news) return;
    dueTimer.refresh();
    link.send(news);
  }

  async function write(set, checkInTime = ignore) {
    try {
      await driver.write(set, { checkInTime });
      session.endWrite();
    } catch (error) {
      session.endWrite(error);
      throw error;
    }
  }

  // After any other failure nobody knows what the equipment did, so there is no answer.
  function asRefusal(error) {
    if (error instanceof Refusal) return error;
    throw error;
  }

  /** Reports, then makes one of the unit's own writes. A command may go ahead of the next. */
  async function look(result) {
    await report(result);
    const set = !stopped && session.beginOwnWrite();
    if (!set) return;
    await write(set).catch(asRefusal);
    await report();
    enqueue(look);
  }

  async function carryOut(command) {
    // A command is judged against a reading, and there is none yet or only an old one.
    if (!reachable) await report();
    const set = session.beginCommand(command);
    if (set) await write(set, () => session.checkInTime(command));
  }

  function takeCommand(payload) {
    const command = commandIn(payload);
    if (!command || session.isRepeat(command)) return;
    enqueue(async () => {
      const refusal = await carryOut(command).catch(asRefusal);
      if (refusal?.code === 'invalid') say(`${refusal.message}. The old one stays`);
      await look({ id: command.id, ok: !refusal, reason: refusal?.message });
    });
  }

  function reportAfresh() {
    session.forgetSent();
    enqueue(look);
  }

  async function poll() {
    await enqueue(look);
    if (!stopped) pollTimer = setTimeout(poll, driver.pollInterval);
  }

  link.on('connected', reportAfresh).on('command', takeCommand);
  driver.watch?.(() => enqueue(look));
  poll();

  return function stop() {
    stopped = true;
    link.off('connected', reportAfresh).off('command', takeCommand);
    clearTimeout(pollTimer);
    clearTimeout(dueTimer);
    return work;
  };
}
