import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { after, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_SYSTEMS, MINUTE } from '#core';
import { onBothBackends } from '../../support/backends.js';
import { createClient } from '../../support/client.js';
import { pollFeed, readFeed } from '../../support/feed.js';
import { serverFor } from '../../support/scoped.js';
import { startSmtp } from '../../support/smtp.js';
import { until } from '../../support/wait.js';
import { allAlarms, times } from '../support/calls.js';

const KILLS = Number(process.env.KILLS ?? 3);
// Only a system's first notice goes at once, so each kill gets new ones to catch in the act.
const HOMES_PER_KILL = 5;
const FAULTS_PER_HOME = 20;

const codesIn = (text) => [...new Set(text.match(/\bK\d+\b/g))];

/** Reads a feed as the ntfy app does: after each break, again from the last message that it has. */
function follow(t, url, topic) {
  const readers = [];
  const messages = () => readers.flatMap((reader) => reader.messages());
  async function keepReading() {
    while (!t.signal.aborted) {
      const since = messages().at(-1)?.id ?? 'all';
      const reader = await readFeed(url, topic, `?since=${since}`).catch(() => null);
      if (reader) readers.push(reader);
      await (reader?.closed ?? sleep(100));
    }
  }
  keepReading();
  return messages;
}

async function codesRaised(client) {
  const systems = await client.get('/systems');
  const alarms = await Promise.all(systems.map((system) => allAlarms(client, system)));
  return alarms.flat().flatMap(({ code }) => codesIn(code));
}

const smtp = await startSmtp();
after(smtp.close);

let lastCode = 0;

async function inventFaults(unit) {
  const faults = [];
  await sleep(randomInt(600));
  while (faults.length < FAULTS_PER_HOME) {
    faults.push({ code: `K${++lastCode}` });
    await unit.report({ faults });
    await sleep(20);
  }
}

onBothBackends('Alerts and kills', { ownProcess: true, env: smtp.env }, (context) => {
  it(`loses no notice over ${KILLS} kills, and the feed repeats none`, async (t) => {
    const { server, shared } = context;
    // With two servers, the subscribers are on the one that lives.
    const other = shared && (await serverFor(t, { env: { ...context.env, ...smtp.env } }));
    const { url } = other || server;
    const people = [];

    async function addPerson() {
      const owner = await server.signUp();
      const inbox = await smtp.confirm(owner);
      const { topic } = await owner.post('/me/alerts/feed');
      people.push({ owner, inbox, topic, messages: follow(t, url, topic) });
    }

    async function addHome() {
      const unit = await server.rawUnit();
      return { unit, system: await people.at(-1).owner.pair(unit) };
    }

    for (let kill = 0; kill < KILLS; kill++) {
      if (kill > 0) await server.start();
      if ((kill * HOMES_PER_KILL) % MAX_SYSTEMS === 0) await addPerson();
      const homes = await times(HOMES_PER_KILL, addHome);
      smtp.down = kill % 3 === 1;
      const load = Promise.all(homes.map(({ unit }) => inventFaults(unit)));
      await people.at(-1).owner.stateWhen(homes[0].system, (state) => state.activeAlarms);
      await sleep(randomInt(400));
      await server.stop('SIGKILL');
      await load;
      smtp.down = false;
    }

    // A server whose clock can skip the waits that remain.
    const last = other || (await serverFor(t, { env: server.env }));
    let alarms = 0;
    for (const { owner, inbox, topic, messages } of people) {
      const raised = await codesRaised(createClient(url, owner.token));
      const inFeed = () =>
        messages().flatMap(({ title, message }) => codesIn(`${title} ${message}`));
      const inMails = () => inbox.items.flatMap(({ text }) => codesIn(text));
      const hasAll = (told) => raised.every((code) => told.includes(code));
      await until(
        () => {
          if (hasAll(inFeed()) && hasAll(inMails())) return true;
          last.clock.skip(5 * MINUTE);
          return false;
        },
        { every: 500, timeout: MINUTE },
      );
      assert.deepEqual(inFeed().sort(), raised.sort());
      const heard = messages().map(({ id }) => id);
      const stored = (await pollFeed(url, topic)).map(({ id }) => id);
      assert.deepEqual(heard, stored.slice(0, heard.length));
      alarms += raised.length;
    }
    t.diagnostic(`${alarms} alarms were told on both channels`);
    assert.doesNotMatch(server.log() + last.log(), /"level":"error"/);
  });
});
