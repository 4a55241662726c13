import type { Bulletin } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useBulletin } from '@/contexts/BulletinContext';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isBulletinStale } from '@/utils/bulletin/expiry';

/** Warns when the phone is offline, the last request failed or the bulletin is over 24 h old. */
export function BulletinStatusBanner({ bulletin }: { bulletin: Bulletin }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasRequestFailed, refreshBulletin } = useBulletin();
  const isOnline = useIsOnline();
  const isStale = isBulletinStale(bulletin, useCurrentTime());
  const age = useFormatters().formatAge(bulletin.issuedAt);
  const ageMessage = t(isStale ? 'bulletin.staleAge' : 'bulletin.age', { age });
  const retryAction = { label: t('common.retry'), onPress: refreshBulletin };

  if (!isOnline) {
    const tone = isStale ? colors.warning : colors.caution;
    return (
      <Banner
        tone={tone}
        icon="cloud-off-outline"
        title={t('bulletin.offline')}
        message={ageMessage}
      />
    );
  }
  if (hasRequestFailed) {
    return (
      <Banner
        tone={colors.danger}
        icon="alert-circle"
        title={t('bulletin.requestFailed')}
        message={ageMessage}
        action={retryAction}
      />
    );
  }
  if (isStale) {
    return (
      <Banner
        tone={colors.warning}
        icon="clock-alert-outline"
        title={t('bulletin.stale')}
        message={ageMessage}
        action={retryAction}
      />
    );
  }
  return null;
}
