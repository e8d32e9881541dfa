import type { DeckModel } from '../engine/deck-model';

/** 'framing' omits the decking, treads, guards and roofing. */
export type ViewMode = 'finished' | 'framing';

export type SceneContent = {
  model: DeckModel;
  mode: ViewMode;
  /** Ids of the members and footings that are drawn in red. */
  weakMemberIds: ReadonlySet<string>;
};
