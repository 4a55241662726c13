import type { GardenItem } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pictogram } from '@/components/ui/Pictogram';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { getPlantingStatus, type Night } from '@/utils/weather/gardenFrost';

const STATUS_APPEARANCES = {
  safe: { icon: 'check', toneName: 'success' },
  upcoming: { icon: 'clock-outline', toneName: 'caution' },
  unsafe: { icon: 'snowflake', toneName: 'warning' },
  unknown: { icon: 'minus', toneName: 'neutral' },
} as const;

interface PlantingStatusTagProps {
  item: GardenItem;
  nights: Night[];
}

export function PlantingStatusTag({ item, nights }: PlantingStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = getPlantingStatus(item, nights, useCurrentDate());
  const { icon, toneName } = STATUS_APPEARANCES[status];
  const tone = useColors()[toneName];
  const day = item.safeFrom && formatDate(item.safeFrom, 'EEE d');
  return (
    <Tag
      label={t(`crops.garden.planting.${status}`, { day })}
      tone={tone}
      icon={<Pictogram name={icon} size={14} color={tone.foreground} />}
    />
  );
}
