import { screen } from '@testing-library/react-native';

import { createBulletinFixture, createRiskFixture } from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';
import { startServices } from '../support/mobile/testDevice';

const DOWNY_MILDEW = createRiskFixture({
  score: 82,
  headline: 'Protect the vineyard',
  isCopperAdvised: true,
  lastInfectionDate: '2027-05-08',
  peakDate: '2027-05-12',
  eventStartsAt: '2027-05-12T16:00:00Z',
});

function renderInfectionForecast() {
  return renderAppWithBulletin(createBulletinFixture({ changedRisks: [DOWNY_MILDEW] }));
}

async function recordTreatment(dayLabel) {
  await pressControl('tab', 'Crops');
  await pressControl('button', 'I have sprayed');
  if (dayLabel) await pressControl('radio', dayLabel);
  await pressControl('button', 'Save');
}

async function readTreatmentDates(device) {
  return (await startServices(device)).treatments.dates.getValue();
}

describe('copper protection', () => {
  it("records today's treatment in two taps", async () => {
    const device = await renderInfectionForecast();

    await recordTreatment();

    expect(await readTreatmentDates(device)).toEqual(['2027-05-11']);
  });

  it('records a treatment on an earlier day', async () => {
    const device = await renderInfectionForecast();

    await recordTreatment('Sat 8');

    expect(await readTreatmentDates(device)).toEqual(['2027-05-08']);
  });

  it('deletes a treatment after confirmation', async () => {
    const device = await renderInfectionForecast();
    await recordTreatment();

    await pressControl('button', 'Delete the treatment of Tuesday 11 May');
    await pressControl('button', 'Delete');

    expect(await readTreatmentDates(device)).toEqual([]);
  });

  it('removes treatments with all local data', async () => {
    const device = await renderInfectionForecast();
    await recordTreatment();
    screen.unmount();

    await (await startServices(device)).deleteLocalData();

    expect(await readTreatmentDates(device)).toEqual([]);
  });

  it('names the next copper block on Today when there is no treatment', async () => {
    await renderInfectionForecast();

    expect(screen.getByText('Copper: good window today, 6:00–9:00')).toBeVisible();
  });

  it('says on Today that a treated vineyard is still protected', async () => {
    await renderInfectionForecast();

    await recordTreatment();
    await pressControl('tab', 'Today');

    expect(screen.getByText('The vineyard is still protected')).toBeVisible();
  });

  it('leaves the risk level unchanged', async () => {
    await renderInfectionForecast();

    await recordTreatment();
    await pressControl('tab', 'Today');

    expect(screen.getByRole('button', { name: 'Downy mildew' })).toHaveTextContent(/Very high/);
  });

  it('says in Risk detail that an infection preceded the treatment', async () => {
    await renderInfectionForecast();

    await recordTreatment();
    await pressControl('button', 'Downy mildew');

    expect(screen.getByText(/infection of Saturday 8 May came before/)).toBeVisible();
  });
});
