import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount } from '@/domain/text/wording';
import type { PhotoImportStatus } from '@/hooks/usePhotoImport';
import { useServiceContext } from '@/hooks/useServiceContext';

const DENIAL_NOTICES = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'Allow the camera in your phone’s settings, or choose a photo from your library.',
  },
  library: {
    icon: 'images-outline',
    title: 'Photo access is off',
    message: 'Allow access to your photos in your phone’s settings, or use the camera.',
  },
} as const;

/** Shows the progress or the problem that `usePhotoImport` reports. */
export function PhotoImportNotice({ status }: { status: PhotoImportStatus }): ReactNode {
  const { openSystemSettings } = useServiceContext();

  switch (status.kind) {
    case 'idle':
      return null;
    case 'working': {
      const { completedCount, totalCount } = status;
      const label =
        totalCount > 1
          ? `Preparing photo ${completedCount + 1} of ${totalCount}`
          : 'Preparing the photo';
      return <ProgressBar label={label} fraction={(completedCount + 0.5) / totalCount} />;
    }
    case 'denied':
      return (
        <Notice tone="warning" {...DENIAL_NOTICES[status.source]}>
          <LinkButton label="Open Settings" onPress={openSystemSettings} />
        </Notice>
      );
    case 'unreadable': {
      const keptMessage = `${formatCount(status.keptCount, 'other photo was', 'other photos were')} added.`;
      return (
        <Notice
          tone="warning"
          title={`${status.names.join(', ')} could not be read`}
          message={status.keptCount > 0 ? keptMessage : 'Try another picture.'}
        />
      );
    }
    case 'failed':
      return <ErrorNotice message={status.message} />;
  }
}
