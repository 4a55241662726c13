import { createBulletinFixture } from '../support/mobile/bulletinFixtures';
import {
  createTestDevice,
  listRequests,
  serveBulletin,
  startServices,
} from '../support/mobile/testDevice';

const POSITION = { lat: 41.26, lon: 14.6 };

async function startWithCache(cachedDates) {
  const cachedBulletins = cachedDates.map(validDate => createBulletinFixture({ validDate }));
  const device = await createTestDevice({ cachedBulletins });
  serveBulletin(device, createBulletinFixture());
  return { device, ...(await startServices(device)) };
}

function listCachedDates(bulletins) {
  return bulletins.cache.getValue().map(bulletin => bulletin.validDate);
}

describe('bulletin service', () => {
  it('keeps the last three bulletins', async () => {
    const { bulletins } = await startWithCache(['2027-05-10', '2027-05-09', '2027-05-08']);

    await bulletins.fetchBulletin(POSITION);

    expect(listCachedDates(bulletins)).toEqual(['2027-05-11', '2027-05-10', '2027-05-09']);
  });

  it('replaces a cached bulletin with the same id', async () => {
    const { bulletins } = await startWithCache(['2027-05-11', '2027-05-10']);

    await bulletins.fetchBulletin(POSITION);

    expect(listCachedDates(bulletins)).toEqual(['2027-05-11', '2027-05-10']);
  });

  it("does not download today's bulletin twice", async () => {
    const { bulletins, device } = await startWithCache(['2027-05-11']);

    await bulletins.fetchBulletinIfOutdated(POSITION);

    expect(listRequests(device, '/bulletin')).toHaveLength(0);
  });

  it('downloads a bulletin when the cached one was issued yesterday', async () => {
    const { bulletins } = await startWithCache(['2027-05-10']);

    const bulletin = await bulletins.fetchBulletinIfOutdated(POSITION);

    expect(bulletin.validDate).toBe('2027-05-11');
  });

  it('sets a 15 s request timeout', async () => {
    const { bulletins, device } = await startWithCache([]);

    await bulletins.fetchBulletin(POSITION);

    expect(listRequests(device, '/bulletin')[0].timeout).toBe(15_000);
  });

  it('keeps the cache when the response is not a bulletin', async () => {
    const { bulletins, device } = await startWithCache(['2027-05-10']);
    device.server.onGet('/bulletin').reply(200, '<html>Wi-Fi login</html>');

    await expect(bulletins.fetchBulletin(POSITION)).rejects.toThrow();

    expect(listCachedDates(bulletins)).toEqual(['2027-05-10']);
  });

  it('does not cache a response that arrives after all data was deleted', async () => {
    const { bulletins, deleteLocalData } = await startWithCache([]);
    await deleteLocalData();

    await bulletins.fetchBulletin(POSITION);

    expect(listCachedDates(bulletins)).toEqual([]);
  });
});
