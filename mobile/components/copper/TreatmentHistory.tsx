import { upperFirst } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSave } from '@/hooks/useSave';

const MAX_VISIBLE_TREATMENT_COUNT = 4;

export function TreatmentHistory({ dates }: { dates: string[] }): ReactElement {
  const { t } = useTranslation();
  const { treatments } = useServices();
  const { formatDate } = useFormatters();
  const showDialog = useConfirmDialog();
  const save = useSave();

  async function confirmDeletion(date: string, day: string): Promise<void> {
    const result = await showDialog({
      icon: 'trash-can-outline',
      title: t('copper.delete.title'),
      message: t('copper.delete.message', { day }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (result === 'confirm') save(treatments.deleteTreatment(date));
  }

  return (
    <View>
      <AppText variant="overline">{t('copper.history')}</AppText>
      {dates.slice(0, MAX_VISIBLE_TREATMENT_COUNT).map(date => {
        const day = formatDate(date, 'EEEE d MMMM');
        return (
          <Fragment key={date}>
            <View style={styles.row}>
              <AppText variant="label" style={styles.date}>
                {upperFirst(day)}
              </AppText>
              <IconButton
                icon="trash-outline"
                label={t('copper.delete.label', { day })}
                onPress={() => void confirmDeletion(date, day)}
              />
            </View>
            <Divider />
          </Fragment>
        );
      })}
      <AppText variant="caption" style={styles.note}>
        {t('copper.registerNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  date: { flex: 1 },
  note: { marginTop: 10 },
});
