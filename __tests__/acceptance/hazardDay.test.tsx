import { screen } from '@testing-library/react-native';

import { createBulletinFixture, createHazardFixture } from '../support/mobile/bulletinFixtures';
import {
  pressControl,
  renderAppWithBulletin,
  returnToForeground,
} from '../support/mobile/renderApp';

const HAZARD_NAME = /^(Frost|Hail|Drought|Wildfire|Flooding|Strong wind|Saharan dust)$/;

const AFTERNOON_HAIL = createHazardFixture({
  type: 'hail',
  level: 2,
  note: 'Strong storms are forecast.',
  action: 'Put up the nets',
  startsAt: '2027-05-11T12:00:00.000Z',
  endsAt: '2027-05-11T16:00:00.000Z',
});

async function openHazardDay(day, bulletinOverrides, deviceOptions) {
  const device = await renderAppWithBulletin(
    createBulletinFixture(bulletinOverrides),
    deviceOptions
  );
  await pressControl('tab', 'Weather');
  await pressControl('tab', '14 days');
  await pressControl('button', new RegExp(`^Hazards on \\w+ ${day}`));
  return device;
}

describe('Hazard day', () => {
  it('orders the seven hazards by severity, with missing data above low', async () => {
    const { hazards } = createBulletinFixture({
      changedHazards: [AFTERNOON_HAIL, createHazardFixture({ type: 'wind', level: 3 })],
    });
    await openHazardDay('11 May', { hazards: hazards.filter(({ type }) => type !== 'dust') });

    const headings = screen.getAllByRole('heading', { name: HAZARD_NAME });

    expect(headings.map(heading => heading.props.children)).toEqual([
      'Strong wind',
      'Hail',
      'Saharan dust',
      'Frost',
      'Drought',
      'Wildfire',
      'Flooding',
    ]);
  });

  it('shows the level, hours, action and note of a hazard', async () => {
    await openHazardDay('11 May', { changedHazards: [AFTERNOON_HAIL] });

    expect(screen.getByText('High')).toBeOnTheScreen();
    expect(screen.getByText('Today, 14–18')).toBeOnTheScreen();
    expect(screen.getByText('Put up the nets.')).toBeOnTheScreen();
    expect(screen.getByText('Strong storms are forecast.')).toBeOnTheScreen();
  });

  it('omits the action of a hazard that has ended', async () => {
    await openHazardDay(
      '11 May',
      { changedHazards: [AFTERNOON_HAIL] },
      { time: '2027-05-11T19:00' }
    );

    expect(screen.getByText('Today, 14–18 · already over')).toBeOnTheScreen();
    expect(screen.queryByText('Put up the nets.')).toBeNull();
  });

  it('links to a frost that starts in the evening', async () => {
    const frost = createHazardFixture({ date: '2027-05-12', level: 3, note: 'Minimum of -2 °C.' });
    await openHazardDay('11 May', { changedHazards: [frost] });

    await pressControl('button', 'See the next day');

    expect(screen.getByText('Minimum of -2 °C.')).toBeOnTheScreen();
  });

  it('marks the day after the seventh as a model estimate', async () => {
    await openHazardDay('17 May');
    expect(screen.queryByText('Model estimate.')).toBeNull();

    await pressControl('button', 'Next day');

    expect(screen.getByText('Model estimate.')).toBeOnTheScreen();
  });

  it.each([
    ['11 May', 'Next day'],
    ['24 May', 'Previous day'],
  ])('on %s offers only "%s"', async (day, expectedName) => {
    await openHazardDay(day);

    expect(screen.getByRole('button', { name: /^(Previous|Next) day$/ })).toHaveAccessibleName(
      expectedName
    );
  });

  it('says that the day has passed when the app returns on a later date', async () => {
    const device = await openHazardDay('11 May');

    device.clock.setTime('2027-05-12T00:30');
    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'This day has passed' })).toBeOnTheScreen();
  });
});
