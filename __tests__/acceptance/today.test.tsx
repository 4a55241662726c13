import { screen } from '@testing-library/react-native';

import {
  createBulletinFixture,
  createHazardFixture,
  createProfileFixture,
  createRiskFixture,
} from '../support/mobile/bulletinFixtures';
import { renderAppWithBulletin } from '../support/mobile/renderApp';

describe('Today', () => {
  it('shows the date, the town and the update time', async () => {
    await renderAppWithBulletin(createBulletinFixture());

    expect(screen.getByRole('heading', { name: 'Tuesday 11 May' })).toBeVisible();
    expect(screen.getByText('Guardia Sanframondi · updated at 5:30')).toBeVisible();
  });

  it('shows crop cards in the order of the profile', async () => {
    const profile = createProfileFixture({ crops: ['garden', 'vine'] });

    await renderAppWithBulletin(createBulletinFixture(), { profile });

    const headings = screen.getAllByRole('heading', { name: /^(Vineyard|Olive grove|Garden)$/ });
    expect(headings.map(heading => heading.props.children)).toEqual(['Garden', 'Vineyard']);
  });

  it('shows a risk at its highest level among the chosen varieties', async () => {
    const profile = createProfileFixture({ grapeVarieties: ['aglianico', 'falanghina'] });
    const changedRisks = [
      createRiskFixture({ code: 'botrytis', variety: 'falanghina', score: 60 }),
      createRiskFixture({ code: 'botrytis', variety: 'merlot', score: 90 }),
    ];

    await renderAppWithBulletin(createBulletinFixture({ changedRisks }), { profile });

    expect(screen.getByRole('button', { name: 'Grey mould' })).toHaveTextContent(/mouldHigh/);
  });

  it('shows a risk without a score as having no data', async () => {
    await renderAppWithBulletin(createBulletinFixture({ risks: [] }));

    expect(screen.getByRole('button', { name: 'Downy mildew' })).toHaveTextContent(/No data/);
  });

  it("shows tonight's frost with its hours", async () => {
    const frost = createHazardFixture({
      date: '2027-05-12',
      level: 1,
      startsAt: '2027-05-12T00:00:00Z',
      endsAt: '2027-05-12T05:00:00Z',
    });

    await renderAppWithBulletin(createBulletinFixture({ changedHazards: [frost] }));

    expect(screen.getByRole('button', { name: 'Frost' })).toHaveTextContent(/Tonight, 2–7/);
  });

  it('says that there is no alert when every hazard is low', async () => {
    await renderAppWithBulletin(createBulletinFixture());

    expect(screen.getByText('No alerts')).toBeVisible();
  });

  it('does not say that there is no alert when the bulletin is stale', async () => {
    await renderAppWithBulletin(createBulletinFixture({ issuedAt: '2027-05-08T03:30:00.000Z' }));

    expect(screen.getByText('Old forecast: there may be new alerts.')).toBeVisible();
  });

  it('shows a hazard without a forecast instead of saying that there is no alert', async () => {
    const hazards = createBulletinFixture().hazards.filter(({ type }) => type !== 'hail');

    await renderAppWithBulletin(createBulletinFixture({ hazards }));

    expect(screen.getByRole('button', { name: 'Hail' })).toHaveTextContent(/No data/);
    expect(screen.queryByText('No alerts')).toBeNull();
  });

  it('warns that a location outside the district is not calibrated', async () => {
    await renderAppWithBulletin(createBulletinFixture({ isInDistrict: false }));

    expect(screen.getByText('Outside Sannio and Irpinia.')).toBeVisible();
  });
});
