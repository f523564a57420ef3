import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPrivateHost } from '../index.js';

test('this machine and private networks are private', () => {
  const hosts = [
    'LocalHost',
    '127.0.0.1',
    '10.1.2.3',
    '172.31.0.9',
    '192.168.1.2',
    '[::1]',
    '[fd12::1]',
    'pi.local',
  ];
  assert.deepEqual(hosts.filter(isPrivateHost), hosts);
});

test('hosts that only look private are not', () => {
  const hosts = [
    '172.32.0.1',
    '192.168.1.2.example.com',
    'localhost.example.com',
    '[2001:db8::1]',
    'notlocal',
    '',
  ];
  assert.deepEqual(hosts.filter(isPrivateHost), []);
});
