import { createSubmissionFixture, CURRENT_TIME } from '../../support/reportFixtures';
import { setUpTestWeatherServer } from '../../support/testWeatherServer';

const server = setUpTestWeatherServer(CURRENT_TIME);

/** The centre of this position's cell is 3.5 km from the report, which is in another cell. */
const NEIGHBOUR_BULLETIN_URL = '/bulletin?lat=41.22&lon=14.57';

async function getNeighbourRisk(code) {
  const { risks } = (await server.app.inject(NEIGHBOUR_BULLETIN_URL)).json();
  return risks.find(risk => risk.code === code && risk.variety === 'aglianico');
}

async function postBerryMothReport() {
  const payload = createSubmissionFixture({
    category: 'pest',
    suspectedRiskCode: 'berry_moth',
    severity: 3,
  });
  const response = await server.app.inject({ method: 'POST', url: '/reports', payload });
  return response.json().serverId;
}

describe("a report's effect on a neighbour's bulletin", () => {
  it('raises the matching risk and sets reportAdjustment within 5 minutes', async () => {
    const initialRisk = await getNeighbourRisk('berry_moth');
    await postBerryMothReport();
    server.clock.setCurrentTime('2027-05-11T10:05:00.001Z');

    const risk = await getNeighbourRisk('berry_moth');

    expect(initialRisk.reportAdjustment).toBeNull();
    // 2 × severity 3 × (1 − 3.5 km / 15 km) = 4.6
    expect(risk.reportAdjustment).toEqual({
      reportCount: 1,
      scoreIncrease: expect.closeTo(4.6, 0),
    });
    expect(risk.score).toBeGreaterThan(initialRisk.score);
  });

  it('leaves other risks unchanged', async () => {
    await postBerryMothReport();

    expect(await getNeighbourRisk('powdery_mildew')).toMatchObject({ reportAdjustment: null });
  });

  it('ends within 5 minutes of its deletion', async () => {
    const serverId = await postBerryMothReport();
    const raisedRisk = await getNeighbourRisk('berry_moth');
    await server.app.inject({ method: 'DELETE', url: `/reports/${serverId}` });
    server.clock.setCurrentTime('2027-05-11T10:05:00.001Z');

    const risk = await getNeighbourRisk('berry_moth');

    expect(risk.reportAdjustment).toBeNull();
    expect(risk.score).toBeLessThan(raisedRisk.score);
  });
});
