import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletinScrollView } from '@/components/bulletin/BulletinScrollView';
import { ShareButton } from '@/components/bulletin/ShareButton';
import { WeatherAttribution } from '@/components/bulletin/WeatherAttribution';
import { StackScreen } from '@/components/navigation/StackScreen';
import { RiskDetails } from '@/components/risks/RiskDetails';
import { RiskHeading } from '@/components/risks/RiskHeading';
import { SymptomGuideCard } from '@/components/symptoms/SymptomGuideCard';
import { Banner } from '@/components/ui/Banner';
import { useBulletin } from '@/contexts/BulletinContext';
import { useColors } from '@/contexts/PaletteContext';
import type { ScreenProps } from '@/navigation/routes';
import { getRiskCrop, getRiskEntry } from '@/utils/bulletin/risks';

export function RiskDetailScreen({ route }: ScreenProps<'RiskDetail'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bulletin, refreshBulletin } = useBulletin();
  const { code, variety } = route.params;
  const risk = bulletin && getRiskEntry(bulletin, code, variety).risk;
  const titleParts = [
    t(`terms.crop.${getRiskCrop(code)}`),
    variety && t(`terms.variety.${variety}`),
  ];

  return (
    <StackScreen
      title={compact(titleParts).join(' · ')}
      headerAccessory={risk && <ShareButton bulletin={bulletin} risk={risk} />}
    >
      <BulletinScrollView>
        {loadedBulletin => (
          <>
            <RiskHeading entry={{ code, variety, risk }} />
            {risk ? (
              <RiskDetails bulletin={loadedBulletin} risk={risk} />
            ) : (
              <Banner
                tone={colors.neutral}
                icon="help-circle"
                title={t('risk.noData.title')}
                message={t('risk.noData.message')}
                action={{ label: t('common.retry'), onPress: refreshBulletin }}
              />
            )}
            {code !== 'garden_frost' && <SymptomGuideCard code={code} variety={variety} />}
            <WeatherAttribution />
          </>
        )}
      </BulletinScrollView>
    </StackScreen>
  );
}
