import type { Alert } from '@rugiada/contract';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LevelChip } from '@/components/ui/LevelChip';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { isFrostType } from '@/services/alerts/alertTypes';
import type { InboxEntry } from '@/services/alerts/inbox.service';
import { getLevelBannerTone } from '@/theme/colors';
import { addCalendarDays } from '@/utils/dates';
import type { Formatters } from '@/utils/formatters';

interface AlertRowProps {
  entry: InboxEntry;
  onPress: () => void;
}

function formatAlertDate({ type, date }: Alert, t: TFunction, { formatDate }: Formatters): string {
  const day = formatDate(date, 'EEEE d\u00a0MMMM');
  if (!isFrostType(type)) return upperFirst(day);
  return t('alerts.night', { previousDay: formatDate(addCalendarDays(date, -1), 'EEEE'), day });
}

export function AlertRow({
  entry: { alert, language, isRead },
  onPress,
}: AlertRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  // The body is the server's text, which cannot be translated after a language change.
  const isInCurrentLanguage = language === useLanguage();
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, !isRead && { borderColor: colors.primary }]}>
        <View style={styles.header}>
          {!isLargeText && (
            <RoundIcon
              name={ALERT_TYPE_PICTOGRAMS[alert.type]}
              tone={isRead ? colors.neutral : getLevelBannerTone(colors, alert.level)}
            />
          )}
          <View style={styles.titles}>
            <AppText variant="row">{t(`terms.alertType.${alert.type}`)}</AppText>
            <AppText variant="caption">{formatAlertDate(alert, t, formatters)}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.textCaption} />
        </View>
        {isInCurrentLanguage && <AppText>{alert.body}</AppText>}
        <View style={styles.tags}>
          <LevelChip level={alert.level} />
          {alert.crop && (
            <Tag label={t(`terms.crop.${alert.crop}`)} tone={colors.crop[alert.crop]} />
          )}
          {!isRead && (
            <Tag
              label={t('alerts.unread')}
              tone={{ foreground: colors.onPrimary, background: colors.primary }}
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
