// An edit names what it began from, and overwrites nothing that has changed since.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../../support/client.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);
const { staff } = server;
const colleague = await server.addStaff();

const factsPath = async () => `/properties/${(await server.addProperty()).id}/facts`;

for (const [what, field, pathOf] of [
  ['company', 'name', async () => `/companies/${(await server.addCompany()).id}`],
  ['property', 'city', async () => `/properties/${(await server.addProperty()).id}`],
  ['room', 'label', async () => `/rooms/${(await server.addRoom()).id}`],
  ['property', 'entranceCode', factsPath],
]) {
  test(`of two edits of a ${what}’s ${field} from the same value, one is written and the other shown it`, async () => {
    const path = await pathOf();
    const base = { [field]: (await staff.get(path))[field] };
    const answers = await Promise.all([
      staff.send('PATCH', path, { [field]: '1111', base }),
      colleague.send('PATCH', path, { [field]: '1357', base }),
    ]);
    const [winner, loser] = answers.sort((one, other) => one.status - other.status);
    const current = winner.body[field];
    const { fields } = await refused(loser, 409, 'changed_meanwhile');
    assert.deepEqual(fields, { [field]: { code: 'changed_meanwhile', current } });
    assert.equal((await staff.get(path))[field], current);

    assert.equal((await staff.patch(path, { [field]: current, base }))[field], current);
    assert.equal((await staff.patch(path, { [field]: '2468' }))[field], '2468');
  });
}

test('edits of different fields both stand, and a refused one writes none of its fields', async () => {
  const path = await factsPath();
  await colleague.patch(path, { entranceCode: '1357', wayInTranslations: { pl: 'Brama', de: 'Tor' } });
  const stale = {
    wifiName: 'House',
    wayInTranslations: { da: 'Port' },
    base: { wifiName: '', wayInTranslations: {} },
  };
  await refused(staff.send('PATCH', path, stale), 409, 'changed_meanwhile');

  const { address, entranceCode, wifiName, wayInTranslations } = await staff.patch(path, {
    address: 'Havnegade 4',
    wayInTranslations: { de: 'Hoftor' },
    base: { address: '', wayInTranslations: { de: 'Tor', pl: 'Brama' } },
  });
  assert.deepEqual(
    [address, entranceCode, wifiName, wayInTranslations],
    ['Havnegade 4', '1357', null, { de: 'Hoftor' }],
  );
});
