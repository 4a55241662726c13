import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { CopperAdvice } from '@/utils/copper/advice';
import { formatCopperAdvice } from '@/utils/copper/adviceText';

interface CopperAdviceTextProps {
  advice: CopperAdvice | undefined;
  uncuredInfectionDate?: string;
}

export function CopperAdviceText({
  advice,
  uncuredInfectionDate,
}: CopperAdviceTextProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const text = advice && formatCopperAdvice(advice, t, formatters);
  return (
    <>
      {text?.title && <AppText variant="row">{`${text.title}.`}</AppText>}
      {text && <AppText variant={text.title ? 'body' : 'row'}>{`${text.detail}.`}</AppText>}
      {uncuredInfectionDate && (
        <AppText>
          {t('copper.uncuredInfection', {
            day: formatters.formatDate(uncuredInfectionDate, 'EEEE d MMMM'),
          })}
        </AppText>
      )}
    </>
  );
}
