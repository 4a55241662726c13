import {
  createBulletinFixture,
  createHazardFixture,
  createProfileFixture,
  createRiskFixture,
} from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

const BULLETIN = createBulletinFixture({
  changedHazards: [createHazardFixture({ type: 'hail', level: 2, date: '2027-05-12' })],
  changedRisks: [
    createRiskFixture({
      score: 82,
      shortAction: 'Protect before Wednesday',
      explanation: 'Heavy rain is forecast.',
      action: 'Spray before Wednesday.',
    }),
  ],
});

describe('sharing', () => {
  it('shares the bulletin as plain text with the town and the date', async () => {
    const device = await renderAppWithBulletin(BULLETIN);

    await pressControl('button', 'Share');

    expect(device.shareText.mock.calls[0][0].split('\n')).toEqual([
      'Rugiada · Guardia Sanframondi · Tuesday 11 May',
      '',
      'Weather alerts',
      '- Hail: high. Tomorrow',
      '',
      'Vineyard',
      '- Downy mildew: very high. Protect before Wednesday',
      '- Powdery mildew: low',
      '- Grey mould: low',
      '- Berry moth: low',
      '',
      'Updated 11 May, 5:30. Weather data: Open-Meteo.com',
    ]);
  });

  it('shares one risk from Risk detail', async () => {
    const device = await renderAppWithBulletin(BULLETIN);
    await pressControl('button', 'Downy mildew');

    await pressControl('button', 'Share');

    expect(device.shareText.mock.calls[0][0]).toContain(
      'Downy mildew: very high (Aglianico)\nHeavy rain is forecast.\n\nSpray before Wednesday.'
    );
  });

  it('warns the recipient of a stale bulletin', async () => {
    const device = await renderAppWithBulletin({
      ...BULLETIN,
      issuedAt: '2027-05-08T03:30:00.000Z',
    });

    await pressControl('button', 'Share');

    expect(device.shareText.mock.calls[0][0]).toContain('11 May\n\nData from 3 days ago');
  });

  it('omits a location name that consists of coordinates', async () => {
    const profile = createProfileFixture({ lat: 41.9, lon: 12.5, placeName: '41.90°, 12.50°' });
    const device = await renderAppWithBulletin(createBulletinFixture({ cellId: '4190_1250' }), {
      profile,
    });

    await pressControl('button', 'Share');

    expect(device.shareText.mock.calls[0][0]).toMatch(/^Rugiada · Tuesday 11 May\n/);
  });
});
