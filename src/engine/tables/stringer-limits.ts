import { getRatioToStandardLoad, type DesignLoad } from './design-load';
import { roundDownInches } from './table-lookup';
import { MM_PER_INCH } from '../units/units';

const MAX_CUT_STRINGER_SPAN_IN = 72;

/**
 * Returns the maximum horizontal span of a cut 2x12 stringer (DCA 6 Figure 28). That limit assumes
 * 40 + 10 psf, so a higher load shortens it to the span with the same bending stress.
 */
export function getMaxStringerSpanMm(load: DesignLoad): number {
  return (
    roundDownInches(MAX_CUT_STRINGER_SPAN_IN / Math.sqrt(getRatioToStandardLoad(load))) *
    MM_PER_INCH
  );
}
