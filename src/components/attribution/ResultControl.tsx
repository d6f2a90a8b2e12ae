import type { ReactNode } from 'react';

import { buildOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  COMPARISON_RESULT_LABELS,
  COMPARISON_RESULTS,
  type ComparisonResult,
} from '@/domain/attribution/attributionTerms';

const RESULT_OPTIONS = buildOptions(
  COMPARISON_RESULTS,
  (result) => COMPARISON_RESULT_LABELS[result],
);

interface ResultControlProps {
  value: ComparisonResult;
  onChange: (result: ComparisonResult) => void;
}

export function ResultControl(props: ResultControlProps): ReactNode {
  return <SegmentedControl label="Result" options={RESULT_OPTIONS} {...props} />;
}
