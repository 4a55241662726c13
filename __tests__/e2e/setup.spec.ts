import { expect, test } from './support/fixtures';

test('shows four vineyard risks after location is denied and a town and Aglianico are chosen', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions([]);
  await app.open({ profile: null });

  await app.pressControl('button', 'Use my location');
  await expect(page.getByRole('alert')).toContainText('Location not allowed');
  await app.pressControl('button', 'Choose your town');
  await page.getByRole('searchbox').fill('taurasi');
  await app.pressControl('button', 'Taurasi');
  await app.pressControl('checkbox', 'Vineyard');
  await app.pressControl('checkbox', 'Aglianico');
  await app.pressControl('button', 'Continue');
  await app.pressControl('button', 'Not now');

  const riskRowName =
    /^(Downy mildew|Powdery mildew|Grey mould|Berry moth) (Low|Medium|High|Very high)/;
  await expect(page.getByRole('button', { name: riskRowName })).toHaveCount(4);
});

test('shows a bulletin with the calibration warning for a GPS position outside the district', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.8391, longitude: 12.8312 });
  await app.open({ profile: null });

  await app.pressControl('button', 'Use my location');
  await app.pressControl('checkbox', 'Garden');
  await app.pressControl('button', 'Continue');
  await app.pressControl('button', 'Not now');

  await expect(page.getByRole('button', { name: /^Garden frost Low/ })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Outside Sannio and Irpinia');
});
