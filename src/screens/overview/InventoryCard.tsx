import { useState, type ReactNode } from 'react';

import { ReportSheet } from '@/components/reports/ReportSheet';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CollectionOverview } from '@/domain/overview/collectionOverview';
import { canIncludeThumbnails, MAX_THUMBNAIL_ITEM_COUNT } from '@/domain/reports/inventoryEntries';
import { getInventoryOptions } from '@/domain/reports/privateFields';
import { formatCount, formatInteger } from '@/domain/text/wording';
import { createInventoryReport } from '@/services/reports/inventoryReportService';

export function InventoryCard({ overview }: { overview: CollectionOverview }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <CardHeader title="Inventory" icon="document-text-outline" />
      <Text color="muted">The whole collection in one PDF, for an insurer or your own files.</Text>
      <Button icon="share-outline" label="Share inventory" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReportSheet
          title="Inventory"
          options={getInventoryOptions(overview)}
          createReport={createInventoryReport}
          onClose={() => setIsSheetOpen(false)}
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
      )}
    </Card>
  );
}
