import { shownWeight, type Unit } from '@rackmates/core/weights/units';
import { formatNumber } from './numbers';

/** A read-only weight or volume without its unit: 82.5. */
export const formatWeightValue = (kg: number, unit: Unit): string => formatNumber(shownWeight(kg, unit));

/** 82.5 kg. */
export const formatWeight = (kg: number, unit: Unit): string => `${formatWeightValue(kg, unit)} ${unit}`;
