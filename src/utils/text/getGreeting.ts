const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < MORNING_START_HOUR) {
    return 'Hello, night owl';
  }
  if (hour >= EVENING_START_HOUR) {
    return 'Good evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'Good morning' : 'Good afternoon';
}
