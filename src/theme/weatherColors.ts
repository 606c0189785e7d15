/** Five evenly spaced colours for each layer of the weather globe, lowest value first. */
export const WEATHER_RAMPS = {
  Temperature: ['#7C3AED', '#2563EB', '#A5F3FC', '#FDE047', '#DC2626'],
  Cloud: ['#1E293B', '#64748B', '#A8B3C4', '#E2E8F0', '#FFFFFF'],
  Rain: ['#164E63', '#22D3EE', '#3B82F6', '#A855F7', '#F472B6'],
  Wind: ['#3B82F6', '#67E8F9', '#FFFFFF', '#FDE047', '#FB7185'],
} as const;
