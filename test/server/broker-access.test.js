import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CONTROL } from '../../server/relay/broker-access.js';
import { connectToBroker } from '../../server/relay/broker-client.js';
import { onSharedBackends } from '../support/backends.js';
import { connectAs } from '../support/raw-unit.js';
import { times } from './support/calls.js';

onSharedBackends('Provisioning', {}, (context) => {
  it('registers every unit while the broker answers other administrators too', async (t) => {
    const { server, mosquitto } = context;
    const other = await connectToBroker(mosquitto.url);
    t.after(() => other.endAsync(true));
    const refused = JSON.stringify({ commands: [{ command: 'getRole', rolename: 'none' }] });
    const ask = () => other.publish(CONTROL, refused);
    await other.on('message', ask).subscribeAsync(`${CONTROL}/response`);
    ask();

    for (const unit of (await times(8, () => server.provision(3))).flat()) {
      const client = await connectAs(server.relayUrl, unit);
      assert.equal(client.connected, true);
      await client.endAsync(true);
    }
  });
});
