import { FIRST_ESTIMATED_DAY_INDEX, type ForecastDay } from '@rugiada/contract';
import { isNotNil } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';

import { ForecastRow } from './ForecastRow';
import { SecondWeekHeading } from './SecondWeekHeading';

/** Keeps the scale wider than 0 when all temperatures are equal. */
const SCALE_MARGIN_C = 1;

const MISSING_VALUES = {
  tMin: null,
  tMax: null,
  rainMm: null,
  windGustKmh: null,
  humidityPct: null,
  weatherCondition: null,
};

interface ForecastCardProps {
  forecastDays: ForecastDay[];
  /** Consecutive dates from the current one. A date without a forecast gets a row of dashes. */
  dates: string[];
}

export function ForecastCard({ forecastDays, dates }: ForecastCardProps): ReactElement {
  const { t } = useTranslation();
  const days = dates.map(
    date => forecastDays.find(day => day.date === date) ?? { date, ...MISSING_VALUES }
  );
  const temperaturesC = days.flatMap(({ tMin, tMax }) => [tMin, tMax]).filter(isNotNil);
  const temperatureScale = {
    minC: Math.min(...temperaturesC) - SCALE_MARGIN_C,
    maxC: Math.max(...temperaturesC) + SCALE_MARGIN_C,
  };
  return (
    <Card
      title={t('weather.forecast.title')}
      caption={t('weather.forecast.caption')}
      style={styles.card}
    >
      {days.map((day, dayIndex) => (
        <Fragment key={day.date}>
          {dayIndex === FIRST_ESTIMATED_DAY_INDEX && <SecondWeekHeading />}
          <Divider />
          <ForecastRow day={day} temperatureScale={temperatureScale} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
});
