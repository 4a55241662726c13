import { NEARBY_DAY_COUNT, NEARBY_RADIUS_KM } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useColors } from '@/contexts/PaletteContext';
import { type NearbyStatus, useNearbyReports } from '@/hooks/useNearbyReports';

import { NearbyReportCard } from './NearbyReportCard';
import { ReportList } from './ReportList';

const SEARCH_SCOPE = { radiusKm: NEARBY_RADIUS_KM, dayCount: NEARBY_DAY_COUNT };
const FAILURE_ICONS = { offline: 'cloud-off-outline', error: 'alert-circle-outline' } as const;

interface StatusProps {
  status: NearbyStatus;
  onRetry: () => void;
}

/** Replaces the list while it has no reports. */
function ListPlaceholder({ status, onRetry }: StatusProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') {
    return <Skeleton lineCounts={[0, 0, 0, 0, 0]} />;
  }
  if (status === 'loaded') {
    return (
      <EmptyView
        icon="map-marker-radius-outline"
        title={t('reports.nearby.empty.title')}
        message={t('reports.nearby.empty.message', SEARCH_SCOPE)}
      />
    );
  }
  return (
    <EmptyView
      icon={FAILURE_ICONS[status]}
      title={t(`reports.nearby.${status}.title`)}
      message={t(`reports.nearby.${status}.message`)}
    >
      {status === 'error' && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
    </EmptyView>
  );
}

/** States what the listed reports cover, or why they can be out of date. */
function ListCaption({ status, onRetry }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (status === 'loading' || status === 'loaded') {
    return <AppText variant="overline">{t('reports.nearby.scope', SEARCH_SCOPE)}</AppText>;
  }
  return (
    <Banner
      tone={colors.caution}
      icon={FAILURE_ICONS[status]}
      title={t(status === 'error' ? 'bulletin.requestFailed' : 'bulletin.offline')}
      message={t('reports.nearby.outdated')}
      action={status === 'error' ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

export function NearbyReportList({ header }: { header: ReactElement }): ReactElement {
  const { nearbyReports, status, isRefreshing, refreshReports } = useNearbyReports();
  return (
    <ReportList
      data={nearbyReports}
      keyExtractor={report => report.serverId}
      renderItem={({ item: report }) => <NearbyReportCard report={report} />}
      refreshing={isRefreshing}
      onRefresh={refreshReports}
      ListHeaderComponent={
        <>
          {header}
          {nearbyReports.length > 0 && <ListCaption status={status} onRetry={refreshReports} />}
        </>
      }
      ListEmptyComponent={<ListPlaceholder status={status} onRetry={refreshReports} />}
    />
  );
}
