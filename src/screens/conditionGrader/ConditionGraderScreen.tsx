export function ConditionGraderScreen(): null {
  return null;
}
