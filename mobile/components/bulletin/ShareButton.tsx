import type { Bulletin, Risk } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatBulletinShareText, formatRiskShareText } from '@/utils/bulletin/shareText';

interface ShareButtonProps {
  bulletin: Bulletin;
  /** Shares only this risk instead of the whole bulletin. */
  risk?: Risk;
}

export function ShareButton({ bulletin, risk }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const showSnackbar = useSnackbar();
  const profile = useProfile();
  const currentTime = useCurrentTime();
  const formatters = useFormatters();

  function openShareSheet(): void {
    const context = { bulletin, profile, currentTime, t, formatters };
    const text = risk ? formatRiskShareText(risk, context) : formatBulletinShareText(context);
    shareText(text).catch(() => showSnackbar({ message: t('share.error'), isError: true }));
  }

  return (
    <IconButton icon="share-social-outline" label={t('share.label')} onPress={openShareSheet} />
  );
}
