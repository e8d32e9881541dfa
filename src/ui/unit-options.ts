import type { SegmentOption } from './segmented-control';
import type { Units } from '../engine/units/units';

export const UNIT_OPTIONS: SegmentOption<Units>[] = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
];
