export const CONFIDENCE_LEVELS = ['Unknown', 'Tentative', 'Probable', 'Confirmed'] as const;
export type ConfidenceLevel = (typeof CONFIDENCE_LEVELS)[number];

export const FEATURE_TYPES = ['cartouche', 'printingStyle', 'borderOrnament'] as const;
export type FeatureType = (typeof FEATURE_TYPES)[number];

export const FEATURE_TYPE_LABELS: Record<FeatureType, string> = {
  cartouche: 'Cartouche',
  printingStyle: 'Printing style',
  borderOrnament: 'Border ornament',
};

export const FEATURE_GROUP_LABELS: Record<FeatureType, string> = {
  cartouche: 'Cartouches',
  printingStyle: 'Printing',
  borderOrnament: 'Borders',
};

export const COMPARISON_RESULTS = ['consistent', 'inconsistent', 'inconclusive'] as const;
export type ComparisonResult = (typeof COMPARISON_RESULTS)[number];

export const COMPARISON_RESULT_LABELS: Record<ComparisonResult, string> = {
  consistent: 'Consistent',
  inconsistent: 'Inconsistent',
  inconclusive: 'Inconclusive',
};
