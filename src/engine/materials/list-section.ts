import type { FormattedQuantity } from '../units/format';

/** A titled table of display rows. The Materials screen and the plan set show the same sections. */
export type ListSection<Row> = { key: string; title: string; subtitle: string | null; rows: Row[] };

/** A headline figure of a list. `unit` is empty for a count. */
export type ListTotal = FormattedQuantity & { label: string };
