import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR } from '#core';
import { noticeOf } from '../../../server/alerts/wording.js';

const NOW = Date.parse('2027-01-11T09:00Z');
const zones = ['Kitchen', 'Study'].map((name) => ({ id: name, name }));
const SYSTEM = { id: 'home', name: 'Cabin', timeZone: 'Europe/Rome', zones };

const entry = (code, fields, untold = 'raised') => ({
  untold,
  alarm: {
    id: `${code}${fields?.zoneId ?? ''}`,
    systemId: 'home',
    code,
    origin: 'unit',
    severity: 'warning',
    zoneId: null,
    evidence: {},
    raisedAt: NOW,
    clearedAt: null,
    ...fields,
  },
});

const FROST = { origin: 'server', severity: 'fault', zoneId: 'Kitchen', evidence: { ambientC: 4 } };

const word = (entries, person) =>
  noticeOf({ entries, leftOut: 0 }, SYSTEM, { tempUnit: 'C', level: 'all', ...person }, NOW);

describe('A notice', () => {
  it('names the system, the zones, the evidence in its reader’s unit and the next step', () => {
    const notice = word([entry('Z05', FROST), entry('Z05', { ...FROST, zoneId: 'Study' })], {
      tempUnit: 'F',
    });
    assert.equal(notice.title, 'Cabin · Frost risk (Z05) in Kitchen and Study');
    assert.match(notice.message, /39(\.2)?\s°F.*send someone\.\nSince 11 Jan, 10:00, home time/s);
    assert.equal(notice.path, '/app/alarms?systemId=home&alarmId=Z05Kitchen');
  });

  it('leads with the gravest of many alarms, and names the rest', () => {
    const warnings = [1, 2, 3, 4, 5, 6].map((number) => entry(`X${number}`));
    const { title, message, tone } = word([...warnings, entry('Z05', FROST)]);
    assert.deepEqual([title, tone], ['Cabin · Frost risk (Z05) in Kitchen, and 6 more', 'urgent']);
    assert.match(message, /\(X4\).*Also: X5, X6\.$/s);
  });

  it('has only urgent alarms for someone who chose those', () => {
    const level = { level: 'urgent' };
    assert.equal(word([entry('W02')], level), null);
    assert.doesNotMatch(word([entry('W02'), entry('Z05', FROST)], level).message, /W02/);
  });

  it('tells an end quietly, in the place of its alarm and of no other', () => {
    const ended = word([entry('Z05', { ...FROST, clearedAt: NOW + HOUR }, 'ended')]);
    assert.deepEqual(
      [ended.title, ended.tone],
      ['Cabin · Ended: Frost risk (Z05) in Kitchen', 'quiet'],
    );
    assert.equal(ended.thread, word([entry('Z05', FROST)]).thread);
    assert.notEqual(ended.thread, word([entry('Z05', FROST), entry('W02')]).thread);
  });
});
