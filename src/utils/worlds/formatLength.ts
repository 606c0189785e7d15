import { formatRounded } from './formatRounded';

const LIGHT_YEAR_METERS = 9.4607e15;

const LENGTH_UNITS = [
  { meters: 1e9 * LIGHT_YEAR_METERS, name: 'billion light-years' },
  { meters: 1e6 * LIGHT_YEAR_METERS, name: 'million light-years' },
  { meters: LIGHT_YEAR_METERS, name: 'light-years' },
  { meters: 1e12, name: 'billion km' },
  { meters: 1e9, name: 'million km' },
  { meters: 1e3, name: 'km' },
];

export function formatLength(meters: number): string {
  const unit = LENGTH_UNITS.find((candidate) => meters >= candidate.meters) ?? {
    meters: 1,
    name: 'm',
  };
  return `${formatRounded(Number((meters / unit.meters).toPrecision(2)))} ${unit.name}`;
}
