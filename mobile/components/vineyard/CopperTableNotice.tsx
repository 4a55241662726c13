import type { Phenology, TreatmentWindow } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { isCopperSeason } from '@/utils/copper/advice';
import { formatBlockTime } from '@/utils/copper/table';
import { findBestWindow } from '@/utils/copper/windows';

interface CopperTableNoticeProps {
  windows: TreatmentWindow[];
  /** Of the grower's grape varieties. */
  phenology: Phenology[];
}

function getOutOfSeasonReason(phenology: Phenology[]): 'unknown' | 'ripening' | 'dormant' {
  if (phenology.length === 0) return 'unknown';
  return phenology.some(({ stage }) => stage === 'ripening') ? 'ripening' : 'dormant';
}

/** Says that copper is out of season, or else that no good block remains. */
export function CopperTableNotice({
  windows,
  phenology,
}: CopperTableNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const bestWindow = findBestWindow(windows, useCurrentTime());

  if (!isCopperSeason(phenology)) {
    const reason = getOutOfSeasonReason(phenology);
    return (
      <Banner
        tone={reason === 'ripening' ? colors.warning : colors.info}
        icon="information"
        title={t(`crops.copper.outOfSeason.${reason}`)}
        message={t('crops.copper.outOfSeason.message')}
      />
    );
  }
  if (bestWindow?.verdict === 'good') return null;

  const message = bestWindow
    ? t('crops.copper.noGoodBlock.marginal', { block: formatBlockTime(bestWindow, t, formatters) })
    : t('crops.copper.noGoodBlock.none');
  return (
    <Banner
      tone={colors.caution}
      icon="calendar-remove"
      title={t('crops.copper.noGoodBlock.title')}
      message={message}
    />
  );
}
