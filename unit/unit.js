import { REPORT_INTERVAL, Refusal, SECOND, asksOnlyForReport, isRecord, staleReason } from '#core';
import { createEnvelope } from './envelope.js';

// Early enough that a slow reading still arrives within the interval.
const REPORT_AFTER = REPORT_INTERVAL - 2 * SECOND;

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
 * one. `say(line)` hears when the equipment is lost and found. Returns the function that stops it.
 */
export function runUnit({ link, driver, say = () => undefined }) {
  const envelope = createEnvelope();
  let work = Promise.resolve();
  let lastSent = null;
  let reachable = true;
  let stopped = false;
  let pollTimer;
  // Forgetting what was sent makes the next reading count as news.
  const dueTimer = setTimeout(reportAfresh, REPORT_AFTER);

  function noteReachable(now, error) {
    if (now === reachable) return;
    reachable = now;
    say(now ? 'The equipment answers again' : `Cannot reach the equipment: ${error.message}`);
  }

  /** The equipment is given one thing to do at a time. While it fails, the unit says nothing. */
  function enqueue(task) {
    work = work.then(() => stopped || task()).catch((error) => noteReachable(false, error));
    return work;
  }

  async function report(result) {
    const reading = await driver.read();
    noteReachable(true);
    const text = JSON.stringify(reading);
    if (stopped || (text === lastSent && !result)) return;
    lastSent = text;
    dueTimer.refresh();
    link.send(envelope.reportOf(reading, result));
  }

  async function carryOut(command) {
    const checkInTime = () => {
      const reason = staleReason(command, envelope.clock());
      if (reason) throw new Refusal('stale', reason);
    };
    try {
      checkInTime();
      if (!asksOnlyForReport(command)) await driver.write(command.set, { checkInTime });
      return { id: command.id, ok: true };
    } catch (error) {
      // After any other failure nobody knows what the equipment did, so there is no answer.
      if (!(error instanceof Refusal)) throw error;
      return { id: command.id, ok: false, reason: error.message };
    }
  }

  function takeCommand(payload) {
    const command = commandIn(payload);
    if (command) enqueue(async () => report(await carryOut(command)));
  }

  function reportAfresh() {
    lastSent = null;
    enqueue(report);
  }

  async function poll() {
    await enqueue(report);
    if (!stopped) pollTimer = setTimeout(poll, driver.pollInterval);
  }

  link.on('connected', reportAfresh).on('command', takeCommand);
  driver.watch?.(() => enqueue(report));
  poll();

  return function stop() {
    stopped = true;
    link.off('connected', reportAfresh).off('command', takeCommand);
    clearTimeout(pollTimer);
    clearTimeout(dueTimer);
    return work;
  };
}
