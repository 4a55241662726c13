import {
  type Bulletin,
  findNearestMunicipality,
  getCellCenter,
  type Level,
  type Risk,
} from '@rugiada/contract';
import Table from 'cli-table3';
import { compact, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';

import { getMonth } from '../calendar';

const LEVEL_NAMES: Record<Level, string> = ['low', 'medium', 'high', 'very high'];
const MISSING_VALUE = 'no data';

function formatSection(title: string, lines: string[]): string {
  const indentedLines = (lines.length > 0 ? lines : ['None']).map(line => `  ${line}`);
  return [title, ...indentedLines].join('\n');
}

function formatHeader({ cellId, elevationM, isInDistrict, issuedAt, validDate }: Bulletin): string {
  const municipality = findNearestMunicipality(getCellCenter(cellId));
  const location = compact([
    `cell ${cellId}`,
    municipality && `near ${municipality.name}`,
    elevationM !== null && `${elevationM} m`,
    !isInDistrict && 'outside the district',
  ]);
  return `Bulletin for ${validDate}, ${location.join(', ')}\nForecast fetched at ${issuedAt}`;
}

function listHazardLines({ hazards }: Bulletin): string[] {
  return sortBy(hazards, ['date'])
    .filter(hazard => hazard.level > 0)
    .map(({ date, type, level, note, action }) =>
      compact([`${date} ${type}, ${LEVEL_NAMES[level]}:`, note, action]).join(' ')
    );
}

/** Varieties with the same level and text share an entry. */
function listRiskLines({ risks }: Bulletin): string[] {
  const getEntryKey = (risk: Risk): string =>
    [risk.code, risk.level, risk.explanation, risk.action].join();
  return uniqBy(risks, getEntryKey).flatMap(entry => {
    const scores = risks
      .filter(risk => getEntryKey(risk) === getEntryKey(entry))
      .map(({ crop, variety, score }) => `${variety ?? crop} ${score}`);
    return [
      `${entry.code}, ${LEVEL_NAMES[entry.level]} (${scores.join(', ')})`,
      `  ${entry.explanation}`,
      `  ${entry.action}`,
    ];
  });
}

function listStageLines({ phenology }: Bulletin): string[] {
  return phenology.map(({ variety, stage, substage, nextStage, nextStageDate }) => {
    const estimate = nextStageDate ? `, ${nextStage} expected on ${nextStageDate}` : '';
    return `${variety}: ${substage ?? stage}${estimate}`;
  });
}

function listCopperWindowLines({ treatmentWindows }: Bulletin): string[] {
  const usableWindows = treatmentWindows.filter(window => window.verdict !== 'no');
  return Object.entries(groupBy(usableWindows, window => window.date)).map(([date, windows]) => {
    const blocks = windows.map(window => `${window.startHour}-${window.endHour} ${window.verdict}`);
    return `${date} ${blocks.join(', ')}`;
  });
}

function listGardenLines({ gardenAdvice, validDate }: Bulletin): string[] {
  const monthItems = gardenAdvice.filter(item => item.month === getMonth(validDate));
  return Object.entries(groupBy(monthItems, item => item.action)).map(
    ([action, items]) => `${action}: ${uniq(items.map(item => item.cropName)).join(', ')}`
  );
}

function listAdviceLines({ seasonalAdvice, cultivarWarnings }: Bulletin): string[] {
  return uniq(
    [...cultivarWarnings, ...seasonalAdvice].map(({ title, body }) => `${title}: ${body}`)
  );
}

function listForecastLines({ forecast }: Bulletin): string[] {
  const table = new Table({
    head: ['Date', 'Min °C', 'Max °C', 'Rain mm', 'Gust km/h', 'Humidity %', 'Source'],
    style: { head: [], border: [], compact: true },
  });
  for (const { date, tMin, tMax, rainMm, windGustKmh, humidityPct, source } of forecast) {
    const values = [tMin, tMax, rainMm, windGustKmh, humidityPct];
    table.push([date, ...values.map(value => value ?? MISSING_VALUE), source]);
  }
  return table.toString().split('\n');
}

export function formatBulletinText(bulletin: Bulletin): string {
  return [
    formatHeader(bulletin),
    formatSection('Hazards above low', listHazardLines(bulletin)),
    formatSection('Risks, with scores from 0 to 100', listRiskLines(bulletin)),
    formatSection('Growth stages', listStageLines(bulletin)),
    formatSection('Copper windows', listCopperWindowLines(bulletin)),
    formatSection('Garden this month', listGardenLines(bulletin)),
    formatSection('Advice', listAdviceLines(bulletin)),
    formatSection('Forecast', listForecastLines(bulletin)),
  ].join('\n\n');
}
