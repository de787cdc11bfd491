const grouped = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

/** 12,480.5, in the device's locale. */
export const formatNumber = (value: number): string => grouped.format(value);

/** For tight spaces: 9,850, 112K, 1.1M. */
export function formatCompact(value: number): string {
  if (value < 99_999.5) return formatNumber(Math.round(value));
  if (value < 999_500) return `${formatNumber(Math.round(value / 1e3))}K`;
  return `${formatNumber(Math.round(value / 1e5) / 10)}M`;
}

/** 1 set, 3 sets. */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** 1st, 12th, 23rd. */
export function formatOrdinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(isTeen ? undefined : ['th', 'st', 'nd', 'rd'][place % 10]) ?? 'th'}`;
}
