import { formatHourlyCsv } from '@rugiada/server/stations/csv/formatting';
import { parseWeatherCsv } from '@rugiada/server/stations/csv/parseWeatherCsv';

import { parseCsvLines } from '../../support/stationFixtures';

const CLEAN_CSV = `Data,Ora,Temperatura (°C),Umidità,Pioggia (mm),Vento,Raffica
03/04/2026,05:00,-1.5,92,0,3.5,8
03/04/2026,06:00,0.5,95,1.4,4,12.6
`;

const EXPECTED_CSV = `time_utc,temperature_c,relative_humidity_pct,precipitation_mm,wind_speed_kmh,wind_gust_kmh
2026-04-03T03:00:00Z,-1.5,92,0,3.5,8
2026-04-03T04:00:00Z,0.5,95,1.4,4,12.6
`;

function mapFields(transformFields) {
  return CLEAN_CSV.replace(/.+/g, line => transformFields(line.split(',')).join(','));
}

describe('the same data saved in different ways', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', mapFields(row => row.map(field => `"${field.replace('.', ',')}"`))],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['title rows', `Stazione "Vigna", aprile\nData di esportazione;04/04/2026\n\n${CLEAN_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,,\n')],
    ['a row of units', CLEAN_CSV.replace('\n', '\n,,°C,%,mm,km/h,\n')],
    ['upper case', CLEAN_CSV.toUpperCase()],
    ['reversed columns', mapFields(row => row.toReversed())],
    ['trailing delimiters', mapFields(row => [...row, ''])],
    ['padded fields', CLEAN_CSV.replaceAll(',', ' , ')],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r').replace('\n', '\r\n')],
    ['a line break in a label', CLEAN_CSV.replace('Pioggia (mm)', '"Pioggia\n(mm)"')],
    ['repeated spaces in a timestamp', CLEAN_CSV.replace(/^([^,\n]+),/gm, '$1   ')],
    ['a typographic minus', CLEAN_CSV.replace('-', '−')],
    ['units in the fields', CLEAN_CSV.replace('-1.5,92', '-1.5 °C,92%')],
  ])('gives the same hours with %s', (_description, content) => {
    const { stationHours, rejections } = parseWeatherCsv(content);

    expect(formatHourlyCsv(stationHours)).toBe(EXPECTED_CSV);
    expect(rejections).toEqual([]);
  });
});

describe('columns', () => {
  it.each([
    ['Temp - °F', 41, { temperatureC: 5 }],
    ['Rain - in', 0.5, { precipitationMm: 12.7 }],
    ['Pioggia in mm', 3, { precipitationMm: 3 }],
    ['Prec. (mm)', 3, { precipitationMm: 3 }],
    ['Avg Wind Speed - m/s', 5, { windSpeedKmh: 18 }],
    ['High Wind Speed - mph', 10, { windGustKmh: 16.09 }],
    ['Raffica [nodi]', 10, { windGustKmh: 18.52 }],
    ['Umidità relativa %', 80, { relativeHumidityPct: 80 }],
  ])('converts "%s" to metric units', (label, value, expectedValues) => {
    const { stationHours } = parseCsvLines([`time_utc,${label}`, `2026-04-03 10:00,${value}`]);

    expect(stationHours).toMatchObject([expectedValues]);
  });

  it('reads the outdoor columns of a weatherlink.com export', () => {
    const { stationHours } = parseCsvLines([
      'Date & Time,Inside Temp - °C,Temp - °C,High Temp - °C,Wind Run - m,High Rain Rate - mm/h',
      '4/13/26 10:00 AM,21.0,9.5,9.9,800,40',
    ]);

    expect(stationHours).toMatchObject([
      { temperatureC: 9.5, windSpeedKmh: null, precipitationMm: null },
    ]);
  });

  it.each(['Tempo', 'Temporale', 'Pioggia cumulata', 'Wind Direction'])(
    'ignores the column "%s" beside the rain',
    label => {
      const { columns } = parseCsvLines([`Data;Pioggia;${label}`, '03/04/2026 10:00;1;5']);

      expect(columns).toMatchObject([{ variable: 'precipitationMm', index: 1 }]);
    }
  );

  it('reads units from a row below the labels', () => {
    const { stationHours } = parseCsvLines(['Data;Vento', ';m/s', '03/04/2026 10:00;5']);

    expect(stationHours).toMatchObject([{ windSpeedKmh: 18 }]);
  });

  it.each([
    [
      'Data;Pioggia (cm)',
      'column "Pioggia (cm)" has an unknown unit or suffix; supported units: mm, in',
    ],
    ['Data;Vento;precipitation_cm', 'column "precipitation_cm" has an unknown unit'],
    ['Data;Vento;temperature_k', 'column "temperature_k" has an unknown unit'],
    ['Data;Vento;Pioggia (%)', 'column "Pioggia (%)" has an unknown unit'],
    ['Data;Pioggia;Vento (°)', 'column "Vento (°)" has an unknown unit'],
    ['Data;Pioggia;Rain - mm', 'columns 2 ("Pioggia") and 3 ("Rain - mm") hold the same variable'],
    ['Temperatura;Pioggia', 'no header row in the first 50 lines'],
    ['Data;Pioggia cumulata', 'column "Pioggia cumulata" has an unknown unit or suffix'],
  ])('refuses the header "%s"', (header, expectedMessage) => {
    expect(() => parseCsvLines([header, '03/04/2026 10:00;1'])).toThrow(expectedMessage);
  });
});
