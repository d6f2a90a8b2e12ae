import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/PageStates';
import { formatFileSize } from '@/domain/files/fileWording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ExportFile } from '@/platform/files/fileExchange';

interface FinishedFileCardProps {
  title: string;
  file: ExportFile;
  children?: ReactNode;
}

export function FinishedFileCard({ title, file, children }: FinishedFileCardProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="checkmark-outline"
      title={title}
      message={`${file.name}\n${formatFileSize(file.size)}`}
    >
      {children}
    </EmptyState>
  );
}
