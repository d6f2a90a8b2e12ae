import { useState, type ReactNode } from 'react';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getSheetReportOptions } from '@/domain/reports/privateFields';
import { useRecord } from '@/hooks/useRecordEditor';
import { createSheetReport } from '@/services/reports/sheetReportService';

export function ShareReportButton(): ReactNode {
  const record = useRecord();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share report" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReportSheet
          title="Sheet Report"
          options={getSheetReportOptions(record)}
          createReport={(context, request) => createSheetReport(context, record, request)}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text color="muted">
            A catalogue page and condition report for a dealer, a conservator or an insurer.
          </Text>
        </ReportSheet>
      )}
    </>
  );
}
