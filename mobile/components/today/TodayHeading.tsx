import type { Bulletin } from '@rugiada/contract';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationLabel } from '@/components/bulletin/LocationLabel';
import { ShareButton } from '@/components/bulletin/ShareButton';
import { AppText } from '@/components/ui/AppText';
import { useBulletin } from '@/contexts/BulletinContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { formatIsoDate } from '@/utils/dates';

export function TodayHeading({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const { t } = useTranslation();
  const { placeName } = useProfile();
  const { isRefreshing } = useBulletin();
  const { formatDate, formatRelativeDay, formatTime } = useFormatters();
  const currentDate = useCurrentDate();

  function formatUpdateStatus(): string {
    if (isRefreshing) return t('today.refreshing');
    const time = formatTime(bulletin.issuedAt);
    return formatIsoDate(new Date(bulletin.issuedAt)) === currentDate
      ? t('today.updatedToday', { time })
      : t('today.updatedEarlier', { time, day: formatRelativeDay(bulletin.issuedAt) });
  }

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {upperFirst(formatDate(currentDate, 'EEEE d\u00a0MMMM'))}
        </AppText>
        <ShareButton bulletin={bulletin} />
      </View>
      <LocationLabel text={`${placeName} · ${formatUpdateStatus()}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginTop: -6, marginRight: -10 },
  title: { flex: 1 },
});
