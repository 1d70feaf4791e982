export function startPlans(): () => void {
  return () => undefined;
}
