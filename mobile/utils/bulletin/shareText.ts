import {
  type AlertType,
  type Bulletin,
  type Level,
  MUNICIPALITIES,
  type Risk,
} from '@rugiada/contract';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { type FarmProfile, listSelectedVarieties } from '@/services/profile.service';

import { formatIsoDate } from '../dates';
import type { Formatters } from '../formatters';
import { formatHazardTiming } from '../weather/hazardTiming';
import { listUnknownHazardTypes, listUpcomingHazards } from '../weather/upcomingHazards';

import { isBulletinStale } from './expiry';
import { listHighestRisks } from './risks';

interface ShareContext {
  bulletin: Bulletin;
  profile: FarmProfile;
  currentTime: Date;
  t: TFunction;
  formatters: Formatters;
}

function formatLevelLine(type: AlertType, level: Level | undefined, t: TFunction): string {
  return `${t(`terms.alertType.${type}`)}: ${t(`terms.level.${level ?? 'unknown'}`).toLowerCase()}`;
}

function formatMessage(
  paragraphs: string[],
  { bulletin, profile, currentTime, t, formatters }: ShareContext
): string {
  // Far from the district, placeName holds coordinates, which must not be shared.
  const town = MUNICIPALITIES.find(({ name }) => name === profile.placeName)?.name;
  const date = formatters.formatDate(formatIsoDate(currentTime), 'EEEE d MMMM');
  const header = compact([t('common.appName'), town, date]).join(' · ');
  const footer = t('share.footer', {
    time: formatters.formatDate(bulletin.issuedAt, 'd MMMM, H:mm'),
  });
  const staleWarning =
    isBulletinStale(bulletin, currentTime) &&
    t('bulletin.staleAge', { age: formatters.formatAge(bulletin.issuedAt) });
  return compact([header, staleWarning, ...paragraphs, footer]).join('\n\n');
}

function formatList(title: string, lines: string[]): string {
  return [title, ...lines.map(line => `- ${line}`)].join('\n');
}

function formatHazardParagraph({ bulletin, currentTime, t, formatters }: ShareContext): string {
  const activeLines = listUpcomingHazards(bulletin, currentTime).map(hazard => {
    const timing = formatHazardTiming(hazard, formatIsoDate(currentTime), t, formatters);
    return `${formatLevelLine(hazard.type, hazard.level, t)}. ${timing}`;
  });
  const unknownLines = listUnknownHazardTypes(bulletin, currentTime).map(type =>
    formatLevelLine(type, undefined, t)
  );
  const lines = [...activeLines, ...unknownLines];
  return lines.length > 0 ? formatList(t('today.hazards.title'), lines) : t('share.noHazards');
}

/** Omits the sender's own copper protection, which does not apply to the recipient. */
export function formatBulletinShareText(context: ShareContext): string {
  const { bulletin, profile, t } = context;
  const cropParagraphs = profile.crops.map(crop => {
    const lines = listHighestRisks(bulletin, crop, listSelectedVarieties(profile, crop)).map(
      ({ code, risk }) => {
        const levelLine = formatLevelLine(code, risk?.level, t);
        return risk && risk.level > 0 ? `${levelLine}. ${risk.shortAction}` : levelLine;
      }
    );
    return formatList(t(`terms.crop.${crop}`), lines);
  });
  return formatMessage([formatHazardParagraph(context), ...cropParagraphs], context);
}

export function formatRiskShareText(risk: Risk, context: ShareContext): string {
  const { t } = context;
  const variety = risk.variety && `(${t(`terms.variety.${risk.variety}`)})`;
  const heading = compact([formatLevelLine(risk.code, risk.level, t), variety]).join(' ');
  return formatMessage([`${heading}\n${risk.explanation}`, risk.action], context);
}
