import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';

interface ExplanationToggleProps {
  showsExplanations: boolean;
  onChange: (showsExplanations: boolean) => void;
}

export function ExplanationToggle({
  showsExplanations,
  onChange,
}: ExplanationToggleProps): ReactNode {
  return (
    <LinkButton
      icon="help-circle-outline"
      variant="secondaryStrong"
      label={showsExplanations ? 'Hide the explanations' : 'Explain these defects'}
      className="-my-2"
      onPress={() => onChange(!showsExplanations)}
    />
  );
}
