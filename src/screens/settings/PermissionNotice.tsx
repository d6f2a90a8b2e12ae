import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useServiceContext } from '@/hooks/useServiceContext';

const TITLE = 'Notifications are off';

interface PermissionNoticeProps {
  canRequest: boolean;
  onRequest: () => void;
}

export function PermissionNotice({ canRequest, onRequest }: PermissionNoticeProps): ReactNode {
  const { openSystemSettings } = useServiceContext();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  // iOS lists an app's notifications in system settings only after the app has prompted.
  if (canRequest) {
    return (
      <Notice
        tone="warning"
        title={TITLE}
        message="Platemark needs your permission to remind you on this device."
      >
        <LinkButton label="Allow notifications" onPress={onRequest} />
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      title={TITLE}
      message="A reminder arrives as a notification. Allow them for Platemark in your device’s settings."
    >
      <LinkButton label="Open Settings" onPress={openSystemSettings} />
    </Notice>
  );
}
