export function ConditionStep(): null {
  return null;
}
