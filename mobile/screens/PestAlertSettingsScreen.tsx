import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertTypeToggle } from '@/components/alerts/AlertTypeToggle';
import { StackScreen } from '@/components/navigation/StackScreen';
import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useProfile } from '@/contexts/ProfileContext';
import { listPestCodes } from '@/utils/pests';

export function PestAlertSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const cropsWithPests = useProfile().crops.filter(crop => listPestCodes(crop).length > 0);
  return (
    <StackScreen title={t('alerts.settings.pests')}>
      <ScreenScrollView>
        <AppText>{t('alerts.settings.pestsIntroduction')}</AppText>
        {cropsWithPests.map(crop => (
          <ListSection key={crop} title={t(`terms.crop.${crop}`)}>
            {listPestCodes(crop).map(code => (
              <AlertTypeToggle key={code} type={code} />
            ))}
          </ListSection>
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}
