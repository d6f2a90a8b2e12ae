import { formatInteger } from '@/domain/text/wording';

export type ReportProgress =
  | { stage: 'records' }
  | { stage: 'images'; completedCount: number; totalCount: number }
  | { stage: 'printing' };

/** The printer reports no progress, so the bar stays at this fraction while it runs. */
const PRINTING_FRACTION = 0.9;

export function describeProgress(progress: ReportProgress): { label: string; fraction: number } {
  switch (progress.stage) {
    case 'records':
      return { label: 'Reading your records', fraction: 0 };
    case 'images': {
      const { completedCount, totalCount } = progress;
      return {
        label: `Preparing picture ${formatInteger(completedCount + 1)} of ${formatInteger(totalCount)}`,
        fraction: (PRINTING_FRACTION * completedCount) / totalCount,
      };
    }
    case 'printing':
      return { label: 'Setting the pages', fraction: PRINTING_FRACTION };
  }
}
