import { groupBy, orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getEntryKey,
  INBOX_RETENTION_DAYS,
  type InboxEntry,
} from '@/services/alerts/inbox.service';
import { SCREEN_PADDING } from '@/theme/metrics';
import { formatIsoDate } from '@/utils/dates';

import { AlertRow } from './AlertRow';
import { LastCheckCaption } from './LastCheckCaption';

interface AlertListProps {
  entries: InboxEntry[];
  header: ReactElement | null;
  onPressEntry: (entry: InboxEntry) => void;
}

/** The latest day comes first. A day keeps the order of arrival, which is by urgency in a poll. */
function groupEntriesByDay(entries: InboxEntry[]): { key: string; data: InboxEntry[] }[] {
  const entriesByDate = groupBy(entries, ({ time }) => formatIsoDate(new Date(time)));
  const sections = Object.entries(entriesByDate).map(([key, data]) => ({ key, data }));
  return orderBy(sections, ['key'], ['desc']);
}

export function AlertList({ entries, header, onPressEntry }: AlertListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  return (
    <SectionList
      sections={groupEntriesByDay(entries)}
      keyExtractor={getEntryKey}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={({ section }) => (
        <AppText variant="overline" role="heading" style={styles.header}>
          {formatRelativeDay(section.key)}
        </AppText>
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <AlertRow entry={item} onPress={() => onPressEntry(item)} />
        </View>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          <LastCheckCaption />
          <AppText variant="caption">
            {t('alerts.retention', { dayCount: INBOX_RETENTION_DAYS })}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { paddingTop: SCREEN_PADDING },
  row: { paddingTop: 10 },
  footer: { alignItems: 'center', gap: 2, paddingVertical: 20 },
});
