import type { Bulletin } from '@rugiada/contract';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useBulletin } from '@/contexts/BulletinContext';

import { BulletinPlaceholder } from './BulletinPlaceholder';
import { BulletinStatusBanner } from './BulletinStatusBanner';

interface BulletinScrollViewProps {
  ref?: Ref<ScrollView>;
  children: (bulletin: Bulletin) => ReactNode;
}

/** Gives a screen the bulletin, pull to refresh, and the loading, empty, offline and stale states. */
export function BulletinScrollView({
  ref,
  children: renderContent,
}: BulletinScrollViewProps): ReactElement {
  const { bulletin, isRefreshing, refreshBulletin } = useBulletin();
  return (
    <ScreenScrollView ref={ref} onRefresh={refreshBulletin} isRefreshing={isRefreshing}>
      {bulletin && <BulletinStatusBanner bulletin={bulletin} />}
      {bulletin ? renderContent(bulletin) : <BulletinPlaceholder />}
    </ScreenScrollView>
  );
}
