import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServiceContext } from '@/hooks/useServiceContext';

const TITLE = 'Notifications are off';
const REQUEST_TEXT = {
  message: 'Platemark needs your permission to remind you on this device.',
  label: 'Allow notifications',
};
const SYSTEM_SETTINGS_TEXT = {
  message: 'Reminders arrive as notifications. Allow them for Platemark in your device’s settings.',
  label: 'Open Settings',
};

interface PermissionNoticeProps {
  canRequest: boolean;
  onRequest: () => void;
}

export function PermissionNotice({ canRequest, onRequest }: PermissionNoticeProps): ReactNode {
  const { openSystemSettings } = useServiceContext();
  useAnnouncement(TITLE);

  // iOS lists an app's notifications in system settings only after the app has prompted.
  const { message, label } = canRequest ? REQUEST_TEXT : SYSTEM_SETTINGS_TEXT;
  return (
    <Notice tone="warning" title={TITLE} message={message}>
      <LinkButton label={label} onPress={canRequest ? onRequest : openSystemSettings} />
    </Notice>
  );
}
