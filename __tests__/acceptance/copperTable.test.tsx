import { screen } from '@testing-library/react-native';

import {
  createBulletinFixture,
  createPhenologyFixture,
  createWindowFixture,
} from '../support/mobile/bulletinFixtures';
import { pressControl, renderAppWithBulletin } from '../support/mobile/renderApp';

const MARGINAL_WINDOW = createWindowFixture({
  date: '2027-05-12',
  startHour: 12,
  verdict: 'marginal',
  limitingFactor: 'wind',
  reason: 'Dry, but the spray can drift.',
  windGustKmh: 18,
  rainMm: 0,
});
const BLOCK_NAME = /^Tomorrow, 12:00–15:00/;

async function openCopperTable(bulletinOverrides, deviceOptions) {
  await renderAppWithBulletin(createBulletinFixture(bulletinOverrides), deviceOptions);
  await pressControl('tab', 'Crops');
}

describe('Copper table', () => {
  it('has five blocks on each of 7 days', async () => {
    await openCopperTable();

    expect(screen.getAllByRole('button', { name: /:00\. Good\./ })).toHaveLength(35);
  });

  it('shows a dry block with gusts of 18 km/h as marginal', async () => {
    await openCopperTable({ treatmentWindows: [MARGINAL_WINDOW] });

    expect(screen.getByRole('button', { name: BLOCK_NAME })).toHaveAccessibleName(
      'Tomorrow, 12:00–15:00. Marginal. Gusts 18 km/h, rain 0 mm'
    );
  });

  it('shows the verdict and reason of a pressed block', async () => {
    await openCopperTable({ treatmentWindows: [MARGINAL_WINDOW] });

    await pressControl('button', BLOCK_NAME);

    expect(screen.getByText('Marginal')).toBeVisible();
    expect(screen.getByText('Dry, but the spray can drift.')).toBeVisible();
  });

  it('hides the reason on a second press', async () => {
    await openCopperTable({ treatmentWindows: [MARGINAL_WINDOW] });

    await pressControl('button', BLOCK_NAME);
    await pressControl('button', BLOCK_NAME);

    expect(screen.queryByText('Dry, but the spray can drift.')).toBeNull();
  });

  it('shows the warning of a pressed block', async () => {
    const warningMessage = 'Above 30 °C the spray can scorch leaves.';
    await openCopperTable({ treatmentWindows: [{ ...MARGINAL_WINDOW, warningMessage }] });

    await pressControl('button', /With a warning$/);

    expect(screen.getByText(warningMessage)).toBeVisible();
  });

  it('does not round 0.3 mm of rain to 0 mm', async () => {
    const wetWindow = { ...MARGINAL_WINDOW, verdict: 'no', limitingFactor: 'rain', rainMm: 0.3 };
    await openCopperTable({ treatmentWindows: [wetWindow] });

    expect(screen.getByRole('button', { name: BLOCK_NAME })).toHaveTextContent(/<1 mm/);
  });

  it('marks the blocks that have ended', async () => {
    await openCopperTable({}, { time: '2027-05-11T13:00' });

    expect(screen.getAllByRole('button', { name: /^Today, .* Past\./ })).toHaveLength(2);
  });

  it('names the least windy marginal block when none is good', async () => {
    const windierWindow = { ...MARGINAL_WINDOW, startHour: 9, endHour: 12, windGustKmh: 20 };
    await openCopperTable({ treatmentWindows: [windierWindow, MARGINAL_WINDOW] });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No good window in sight. If you must spray, the least windy is tomorrow, 12:00–15:00.'
    );
  });

  it('says when no block is usable', async () => {
    await openCopperTable({ treatmentWindows: [{ ...MARGINAL_WINDOW, verdict: 'no' }] });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No good window in sight. Check again tomorrow morning.'
    );
  });

  it.each([
    ['dormant', /^Dormant vines need no copper/],
    ['ripening', /^Do not apply copper from ripening on/],
  ])('advises against copper at the stage %s', async (stage, expectedText) => {
    await openCopperTable({
      phenology: [createPhenologyFixture({ stage })],
      treatmentWindows: [MARGINAL_WINDOW],
    });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('refers to the product label', async () => {
    await openCopperTable();

    expect(screen.getByText(/^Always follow the product label/)).toBeVisible();
  });
});
