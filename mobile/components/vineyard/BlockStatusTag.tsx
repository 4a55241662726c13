import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pictogram, type PictogramName } from '@/components/ui/Pictogram';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/contexts/PaletteContext';
import type { BlockStatus } from '@/utils/copper/table';

import { BLOCK_APPEARANCES } from './blockAppearances';

interface BlockStatusTagProps {
  status: BlockStatus;
  icons?: PictogramName[];
}

export function BlockStatusTag({
  status,
  icons = [BLOCK_APPEARANCES[status].icon],
}: BlockStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const tone = useColors()[BLOCK_APPEARANCES[status].toneName];
  return (
    <Tag
      label={t(`crops.copper.status.${status}`)}
      tone={tone}
      icon={icons.map(icon => (
        <Pictogram key={icon} name={icon} size={14} color={tone.foreground} />
      ))}
    />
  );
}
