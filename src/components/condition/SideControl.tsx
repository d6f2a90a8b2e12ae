import type { ReactNode } from 'react';

import { buildOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PHOTO_ROLE_LABELS, SHEET_SIDES, type SheetSide } from '@/domain/photos/photoRoles';

const SIDE_OPTIONS = buildOptions(SHEET_SIDES, (side) => PHOTO_ROLE_LABELS[side]);

interface SideControlProps {
  value: SheetSide;
  onChange: (side: SheetSide) => void;
}

export function SideControl(props: SideControlProps): ReactNode {
  return <SegmentedControl label="Side of the sheet" options={SIDE_OPTIONS} {...props} />;
}
