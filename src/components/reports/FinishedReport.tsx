import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PrivateFieldOption } from '@/domain/reports/privateFields';
import { formatCount, joinParts } from '@/domain/text/wording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ExportFile } from '@/platform/files/fileExchange';

const READY_MESSAGE = 'Your PDF is ready';

interface FinishedReportProps {
  file: ExportFile;
  unreadablePhotoCount: number;
  includedOptions: PrivateFieldOption[];
}

export function FinishedReport({
  file,
  unreadablePhotoCount,
  includedOptions,
}: FinishedReportProps): ReactNode {
  useAnnouncement(READY_MESSAGE);
  return (
    <>
      <Notice
        tone="primary"
        icon="document-text-outline"
        title={READY_MESSAGE}
        message={file.name}
      />
      {unreadablePhotoCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadablePhotoCount, 'photo')} could not be read`}
          message="The rest of the report is complete."
        />
      )}
      {includedOptions.length > 0 ? (
        <Notice
          tone="warning"
          icon="lock-open-outline"
          title="It includes private details"
          message={joinParts(includedOptions.map(({ label }) => label))}
        />
      ) : (
        <Text variant="secondary">
          Prices, valuations, where sheets are kept, remarks and provenance notes are left out.
        </Text>
      )}
    </>
  );
}
