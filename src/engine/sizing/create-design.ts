import { sizeStructure } from './size-structure';
import type { DeckDesign, Stair } from '../design/deck-design';
import { createTemplateDesign, getDefaultSize, type TemplateOptions } from '../design/templates';
import { updateProperties } from '../design/update-properties';
import { validateOutline } from '../design/validate-outline';
import { findBestStair } from '../stairs/stair-placement';
import type { Units } from '../units/units';

/** The round metric counterparts of 4 ft. */
const METRIC_HEIGHT_MM = 1200;
const METRIC_STAIR_WIDTH_MM = 1200;

function applyMetricWidth(stair: Stair): Stair {
  const widthMm = Math.min(stair.widthMm, METRIC_STAIR_WIDTH_MM);
  return { ...stair, widthMm, offsetMm: stair.offsetMm + (stair.widthMm - widthMm) / 2 };
}

/**
 * Returns a sized deck from a template, with one stair where one fits.
 * Throws a RangeError when widthMm and depthMm do not give a valid outline.
 */
export function createDesign(options: TemplateOptions & { units?: Units }): DeckDesign {
  const { shape, attachment, units = 'imperial' } = options;
  const defaultSize = getDefaultSize(shape, units);
  const { widthMm = defaultSize.widthMm, depthMm = defaultSize.depthMm } = options;
  const template = createTemplateDesign({ shape, attachment, widthMm, depthMm });
  const outlineError = validateOutline(template.vertices);
  if (outlineError) {
    throw new RangeError(
      `widthMm ${widthMm} and depthMm ${depthMm} give an invalid outline: ${outlineError}`,
    );
  }

  const isMetric = units === 'metric';
  const design = isMetric ? updateProperties(template, { heightMm: METRIC_HEIGHT_MM }) : template;
  const stair = findBestStair(design);
  const stairs = stair ? [isMetric ? applyMetricWidth(stair) : stair] : [];
  return sizeStructure(updateProperties(design, { stairs }));
}
