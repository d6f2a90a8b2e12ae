import type { ReactNode } from 'react';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CollectionOverview } from '@/domain/overview/collectionOverview';
import { canIncludeThumbnails, MAX_THUMBNAIL_ITEM_COUNT } from '@/domain/reports/inventoryEntries';
import { getInventoryOptions } from '@/domain/reports/privateFields';
import { formatCount, formatInteger } from '@/domain/text/wording';
import { createInventoryReport } from '@/services/reports/inventoryReportService';

interface InventorySheetProps {
  overview: CollectionOverview;
  onClose: () => void;
}

export function InventorySheet({ overview, onClose }: InventorySheetProps): ReactNode {
  return (
    <ReportSheet
      title="Inventory"
      options={getInventoryOptions(overview)}
      createReport={createInventoryReport}
      onClose={onClose}
    >
      <Text color="muted">
        A list of your {formatCount(overview.itemCount, 'item')} with inventory number, title,
        maker, date, size and grade.
      </Text>
      {!canIncludeThumbnails(overview.itemCount) && (
        <Notice
          tone="primary"
          title="This inventory will have no pictures"
          message={`Pictures are included for up to ${formatInteger(MAX_THUMBNAIL_ITEM_COUNT)} items. More would be too much for a phone’s memory.`}
        />
      )}
    </ReportSheet>
  );
}
