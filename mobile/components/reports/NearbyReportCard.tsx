import type { NearbyReport } from '@rugiada/contract';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatReportDistance } from '@/utils/reportText';

import { ReportSummary } from './ReportSummary';

export function NearbyReportCard({ report }: { report: NearbyReport }): ReactElement {
  const { info } = useColors();
  const formatters = useFormatters();
  return (
    <Card>
      <ReportSummary report={report} timeText={formatters.formatAge(report.observedAt)}>
        <Tag
          label={formatReportDistance(report.distanceKm, formatters)}
          tone={info}
          icon={<Icon name="location" size={14} color={info.foreground} />}
        />
      </ReportSummary>
    </Card>
  );
}
