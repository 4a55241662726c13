import { getBlockWarning, listDayBlocks, roundGustKmh } from '@/utils/copper/table';

import { createWindowFixture } from '../support/mobile/bulletinFixtures';

function getMorningBlock(windowOverrides, localTime = '07:30') {
  const windows = [createWindowFixture(windowOverrides)];
  return listDayBlocks(windows, '2027-05-11', new Date(`2027-05-11T${localTime}`))[0];
}

describe('listDayBlocks', () => {
  it.each([
    ['08:59', 'good'],
    ['09:00', 'ended'],
  ])('gives the 6-9 block at %s the status %s', (localTime, expectedStatus) => {
    expect(getMorningBlock({}, localTime).status).toBe(expectedStatus);
  });

  it('distinguishes missing inputs from unsuitable weather', () => {
    expect(getMorningBlock({ verdict: 'no', limitingFactor: 'missing_data' }).status).toBe(
      'unknown'
    );
  });

  it('returns five unknown blocks for a day without windows', () => {
    const blocks = listDayBlocks([], '2027-05-12', new Date('2027-05-11T07:30'));

    expect(blocks.map(({ status }) => status)).toEqual(Array(5).fill('unknown'));
  });
});

describe('getBlockWarning', () => {
  it.each([
    ['good', 'It is dark.'],
    ['marginal', 'It is dark.'],
    ['no', null],
  ])('returns for the verdict %s: %s', (verdict, expectedWarning) => {
    const block = getMorningBlock({ verdict, warningMessage: 'It is dark.' });

    expect(getBlockWarning(block)).toBe(expectedWarning);
  });
});

describe('roundGustKmh', () => {
  it.each([
    [14.6, 'good', 14],
    [15.2, 'marginal', 15],
    [19.8, 'marginal', 20],
    [20.4, 'no', 21],
    [null, 'no', null],
  ])('rounds %s km/h with the verdict %s to %s', (windGustKmh, verdict, expectedGustKmh) => {
    expect(roundGustKmh(createWindowFixture({ windGustKmh, verdict }))).toBe(expectedGustKmh);
  });
});
