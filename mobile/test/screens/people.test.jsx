import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { cache } from '../../services/cache';
import { openApp, tap, wait } from '../support/app';
import { createServer } from '../support/server';

test('an owner invites a guest, and hands the link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const server = createServer();
  Object.assign(server.api, {
    listMembers: async () => [{ userId: 'owner', email: 'owner@example.com', role: 'owner' }],
    listInvitations: async () => [],
    invite: async () => ({ id: 'one', code: 'ABCDEFGHJKLMNPQRSTUV', link: null }),
  });
  await cache.preferences.write({ serverUrl: 'https://home.example.com' });
  await openApp(server);
  await tap(/^Home,/, /^People,/, 'Invite someone', 'Guest');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Living room' }));
  await wait();
  await tap('End at a set time', 'Invite', 'Share');

  expect(server.callsTo('invite').map(({ args }) => args)).toEqual([
    ['home', { role: 'guest', zoneIds: ['home_z1'], until: expect.stringMatching(/T12:00$/) }],
  ]);
  expect(share.mock.calls[0][0].message).toContain(
    'https://home.example.com/app/join?invitation=ABCDEFGHJKLMNPQRSTUV',
  );
});
