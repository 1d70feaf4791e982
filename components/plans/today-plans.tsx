export function TodayPlans(): null {
  return null;
}
