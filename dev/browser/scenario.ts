const SCENARIOS = [
  'samples',
  'empty',
  'camera-denied',
  'notifications-denied',
  'storage-full',
  'startup-failure',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

/** Returns the scenario named by `?scenario=` in the URL of the preview. */
export function getScenario(): Scenario {
  const name = new URLSearchParams(window.location.search).get('scenario');
  return SCENARIOS.find((scenario) => scenario === name) ?? 'samples';
}
