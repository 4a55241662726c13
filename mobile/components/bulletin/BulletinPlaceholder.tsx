import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBulletin } from '@/contexts/BulletinContext';

/** Shown while there is no bulletin: a skeleton during a request, the empty state after a failure. */
export function BulletinPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { hasRequestFailed, refreshBulletin } = useBulletin();
  if (!hasRequestFailed) {
    return <Skeleton lineCounts={[2, 4, 3]} />;
  }
  return (
    <EmptyView
      icon="cloud-off-outline"
      title={t('bulletin.empty.title')}
      message={t('bulletin.empty.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={refreshBulletin} />
    </EmptyView>
  );
}
