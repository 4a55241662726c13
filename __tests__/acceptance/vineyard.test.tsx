import { screen } from '@testing-library/react-native';

import {
  createBulletinFixture,
  createPhenologyFixture,
  createProfileFixture,
  createRiskFixture,
} from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

const DORMANT_BULLETIN = {
  validDate: '2027-03-24',
  phenology: [
    createPhenologyFixture({
      stage: 'dormant',
      stageDate: '2026-11-25',
      nextStage: 'budbreak',
      nextStageDate: '2027-04-12',
      daysToBudbreak: 19,
    }),
  ],
};

async function openVineyard(bulletinOverrides, deviceOptions) {
  await renderAppWithBulletin(createBulletinFixture(bulletinOverrides), deviceOptions);
  await pressControl('tab', 'Crops');
}

describe('Vineyard', () => {
  it.each([
    ['2027-03-24T07:30', '19 days'],
    ['2027-03-26T23:59', '17 days'],
    ['2027-04-11T00:01', '1 day'],
    ['2027-04-13T07:30', 'Due any day now'],
  ])('counts down to a budbreak on 12 April: at %s, "%s"', async (time, expectedText) => {
    await openVineyard(DORMANT_BULLETIN, { time });

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByText('Estimated around 12 April')).toBeVisible();
  });

  it('replaces the countdown with the next stage after budbreak', async () => {
    await openVineyard();

    expect(screen.queryByText('To budbreak')).toBeNull();
    expect(screen.getByText('Next: flowering in early June')).toBeVisible();
  });

  it('shows the current stage and its position in the season', async () => {
    await openVineyard();

    expect(screen.getByText('Leaves unfolded')).toBeVisible();
    expect(screen.getByRole('img', { name: 'Stage 3 of 7' })).toBeVisible();
  });

  it('reports a missing stage', async () => {
    await openVineyard({ phenology: [] });

    expect(screen.getByText('Stage not computed: weather data is missing.')).toBeVisible();
  });

  it('shows the risks of the selected variety', async () => {
    await openVineyard(
      { changedRisks: [createRiskFixture({ code: 'botrytis', variety: 'syrah', score: 80 })] },
      { profile: createProfileFixture({ grapeVarieties: ['aglianico', 'syrah'] }) }
    );
    expect(screen.getByRole('button', { name: /^Grey mould/ })).toHaveTextContent(/Low/);

    await pressControl('tab', 'Syrah');

    expect(screen.getByRole('button', { name: /^Grey mould/ })).toHaveTextContent(/Very high/);
  });

  it('shows four risks without a level when the bulletin has no scores', async () => {
    await openVineyard({ risks: [] });

    expect(screen.getAllByText('No data')).toHaveLength(4);
  });

  it('summarizes the first 7 days of a trend for screen readers', async () => {
    const trend = [10, 10, 60, null, 10, 10, 10, 90, 90, 90, 90, 90, 90, 90];
    await openVineyard({ changedRisks: [createRiskFixture({ trend })] });

    expect(screen.getByLabelText(/^Highest level in 7 days: High\./)).toBeVisible();
  });

  it('offers to record a treatment on growing vines', async () => {
    await openVineyard();

    expect(screen.getByRole('heading', { name: 'Copper protection' })).toBeVisible();
  });

  it('omits copper protection while every variety is dormant', async () => {
    await openVineyard(DORMANT_BULLETIN, { time: '2027-03-24T07:30' });

    expect(screen.queryByRole('heading', { name: 'Copper protection' })).toBeNull();
  });
});
