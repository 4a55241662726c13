import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/contexts/PaletteContext';
import type { FieldReport } from '@/services/reports/reportStore';

const STATUS_APPEARANCES = {
  queued: { icon: 'time-outline', toneName: 'caution' },
  sent: { icon: 'checkmark', toneName: 'success' },
  failed: { icon: 'close', toneName: 'danger' },
} as const;

export function ReportStatusTag({ status }: Pick<FieldReport, 'status'>): ReactElement {
  const { t } = useTranslation();
  const { icon, toneName } = STATUS_APPEARANCES[status];
  const tone = useColors()[toneName];
  return (
    <Tag
      label={t(`reports.own.status.${status}`)}
      tone={tone}
      icon={<Icon name={icon} size={15} color={tone.foreground} />}
    />
  );
}
