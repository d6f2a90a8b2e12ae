import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/PageStates';
import { describeOpenFailure } from '@/domain/files/fileWording';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface RejectedFilePageProps {
  title: string;
  error: unknown;
  onPickAnotherFile: () => void;
}

export function RejectedFilePage({
  title,
  error,
  onPickAnotherFile,
}: RejectedFilePageProps): ReactNode {
  const message = describeOpenFailure(error);
  useAnnouncement(message);
  return (
    <FormPage footer={<Button label="Choose another file" onPress={onPickAnotherFile} />}>
      <EmptyState icon="alert-circle-outline" title={title} message={message} />
      <Notice tone="primary" icon="shield-checkmark-outline" title="Your vault is unchanged" />
    </FormPage>
  );
}
