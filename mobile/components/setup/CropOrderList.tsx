import type { Crop } from '@rugiada/contract';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { RowContent } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { CROP_PICTOGRAMS } from '@/config/pictograms';

interface CropOrderListProps {
  crops: Crop[];
  onChange: (crops: Crop[]) => void;
}

export function CropOrderList({ crops, onChange }: CropOrderListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('setup.crops.orderTitle')}>
      {crops.map((crop, index) => {
        const cropName = t(`terms.crop.${crop}`);
        return (
          <RowContent key={crop} icon={CROP_PICTOGRAMS[crop]} label={`${index + 1}. ${cropName}`}>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                label={t('setup.crops.moveFirst', { cropName })}
                onPress={() => onChange(uniq([crop, ...crops]))}
              />
            )}
          </RowContent>
        );
      })}
    </ListSection>
  );
}
