import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletinScrollView } from '@/components/bulletin/BulletinScrollView';
import { WeatherAttribution } from '@/components/bulletin/WeatherAttribution';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { DustAttribution } from '@/components/weather/DustAttribution';
import { HazardDayView } from '@/components/weather/HazardDayView';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import type { ScreenProps } from '@/navigation/routes';

export function HazardDayScreen({ navigation, route }: ScreenProps<'HazardDay'>): ReactElement {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const selectDate = (date: string): void => navigation.setParams({ date });
  return (
    <StackScreen title={t('weather.day.title')}>
      <BulletinScrollView>
        {({ hazards }) =>
          route.params.date < currentDate ? (
            <EmptyView
              icon="history"
              title={t('weather.day.past.title')}
              message={t('weather.day.past.message')}
            >
              <Button
                label={t('weather.day.past.action')}
                onPress={() => selectDate(currentDate)}
              />
            </EmptyView>
          ) : (
            <>
              <HazardDayView hazards={hazards} date={route.params.date} onSelectDate={selectDate} />
              <WeatherAttribution />
              <DustAttribution />
            </>
          )
        }
      </BulletinScrollView>
    </StackScreen>
  );
}
