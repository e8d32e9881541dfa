import type { SheetElement } from './page/sheet-element';
import type { CheckReport } from '../engine/checks/issue';
import type { DeckModel } from '../engine/deck-model';
import type { DeckLists } from '../engine/materials/deck-lists';
import type { Units } from '../engine/units/units';
import type { PlanDetails } from '../protocol/plan-details-schema';

export type PlanSetInput = {
  projectName: string;
  units: Units;
  details: PlanDetails;
  date: Date;
  model: DeckModel;
  /** null when the check is missing or stale. */
  report: CheckReport | null;
};

/** The input of the sheets that show or quote the lists. */
export type ListSheetInput = PlanSetInput & { lists: DeckLists };

export type SheetKind = 'cover' | 'drawing' | 'schedule' | 'check' | 'material_list' | 'cut_list';

/** A sheet before it has a number, a border and a title block. */
export type SheetDraft = { kind: SheetKind; title: string; elements: SheetElement[] };
