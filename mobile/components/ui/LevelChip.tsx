import type { Level } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/contexts/PaletteContext';
import { getLevelChipTone } from '@/theme/colors';

import { Icon } from './Icon';
import { LevelBars } from './LevelBars';
import { Tag } from './Tag';

interface LevelChipProps {
  /** Null for missing data. */
  level: Level | null;
}

export function LevelChip({ level }: LevelChipProps): ReactElement {
  const { t } = useTranslation();
  const tone = getLevelChipTone(useColors(), level);
  const icon =
    level === null ? (
      <Icon name="remove" size={14} color={tone.foreground} />
    ) : (
      <LevelBars level={level} color={tone.foreground} />
    );
  return <Tag label={t(`terms.level.${level ?? 'unknown'}`)} tone={tone} icon={icon} />;
}
