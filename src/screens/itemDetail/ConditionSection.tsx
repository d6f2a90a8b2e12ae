export function ConditionSection(): null {
  return null;
}
