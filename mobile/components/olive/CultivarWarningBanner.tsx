import type { CultivarWarning } from '@rugiada/contract';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useColors } from '@/contexts/PaletteContext';
import { getLevelBannerTone } from '@/theme/colors';

export function CultivarWarningBanner({ warning }: { warning: CultivarWarning }): ReactElement {
  const tone = getLevelBannerTone(useColors(), warning.level);
  return <Banner tone={tone} icon="alert" title={`${warning.title}.`} message={warning.body} />;
}
