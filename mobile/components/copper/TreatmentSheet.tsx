import { range, upperFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Chip } from '@/components/ui/Chip';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { playSuccessHaptic } from '@/device/haptics';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useSave } from '@/hooks/useSave';
import { addCalendarDays } from '@/utils/dates';

/** An older treatment has expired in any weather. */
const SELECTABLE_DAY_COUNT = 12;

export function TreatmentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { treatments } = useServices();
  const { formatDate, formatRelativeDay } = useFormatters();
  const save = useSave();
  const showSnackbar = useSnackbar();
  const currentDate = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState(currentDate);

  function saveTreatment(): void {
    onClose();
    save(treatments.addTreatment(selectedDate), () => {
      playSuccessHaptic();
      showSnackbar({ message: t('copper.form.saved') });
    });
  }

  return (
    <ModalOverlay
      placement="bottom"
      footer={
        <ButtonPair
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.save')}
          onCancel={onClose}
          onConfirm={saveTreatment}
        />
      }
      onDismiss={onClose}
    >
      <AppText variant="headline" role="heading">
        {t('copper.form.title')}
      </AppText>
      <View role="radiogroup" style={styles.days}>
        {range(SELECTABLE_DAY_COUNT).map(elapsedDayCount => {
          const date = addCalendarDays(currentDate, -elapsedDayCount);
          const label = elapsedDayCount <= 1 ? formatRelativeDay(date) : formatDate(date, 'EEE d');
          return (
            <Chip
              key={date}
              role="radio"
              label={upperFirst(label)}
              isSelected={date === selectedDate}
              onPress={() => setSelectedDate(date)}
              style={styles.day}
            />
          );
        })}
      </View>
      <AppText variant="caption">{t('copper.registerNote')}</AppText>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  day: { flexGrow: 1, minWidth: '31%', paddingHorizontal: 6 },
});
