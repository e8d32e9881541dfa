import {
  BEAM_CANTILEVER_RULE,
  BEAM_SPAN_RULE,
  FLUSH_BEAM_DEPTH_RULE,
  STAIR_HEADER_SPAN_RULE,
} from './beam-rules';
import {
  BRACING_REQUIRED_RULE,
  GUARD_FRAMING_RULE,
  GUARD_REQUIRED_RULE,
  ROOF_NOT_CHECKED_RULE,
} from './deck-rules';
import { FOOTING_DEPTH_RULE, FOOTING_LOAD_RULE, POST_HEIGHT_RULE } from './foundation-rules';
import {
  DECKING_SPAN_RULE,
  JOIST_BEARING_RULE,
  JOIST_CANTILEVER_RULE,
  JOIST_SPAN_RULE,
  LEDGER_FASTENERS_RULE,
} from './joist-rules';
import {
  GROUND_CLEARANCE_RULE,
  MEMBER_LENGTH_RULE,
  MEMBER_UNSUPPORTED_RULE,
  ROOF_MEMBER_LENGTH_RULE,
} from './member-rules';
import {
  STAIR_CLEAR_WIDTH_RULE,
  STAIR_COLLISION_RULE,
  STAIR_FIT_RULE,
  STAIR_RISE_RULE,
  STAIR_RISER_HEIGHT_RULE,
  STAIR_WIDTH_RULE,
  STRINGER_SPAN_RULE,
} from './stair-rules';
import type { RuleId } from '../issue';
import type { Rule } from '../rule';

/** A report lists the rules in this order. */
export const RULES: Record<RuleId, Rule> = {
  member_unsupported: MEMBER_UNSUPPORTED_RULE,
  ground_clearance: GROUND_CLEARANCE_RULE,
  joist_span: JOIST_SPAN_RULE,
  beam_span: BEAM_SPAN_RULE,
  joist_cantilever: JOIST_CANTILEVER_RULE,
  beam_cantilever: BEAM_CANTILEVER_RULE,
  post_height: POST_HEIGHT_RULE,
  footing_load: FOOTING_LOAD_RULE,
  ledger_fasteners: LEDGER_FASTENERS_RULE,
  stringer_span: STRINGER_SPAN_RULE,
  stair_header_span: STAIR_HEADER_SPAN_RULE,
  decking_span: DECKING_SPAN_RULE,
  joist_bearing: JOIST_BEARING_RULE,
  flush_beam_depth: FLUSH_BEAM_DEPTH_RULE,
  footing_depth: FOOTING_DEPTH_RULE,
  member_length: MEMBER_LENGTH_RULE,
  roof_member_length: ROOF_MEMBER_LENGTH_RULE,
  guard_framing: GUARD_FRAMING_RULE,
  stair_width: STAIR_WIDTH_RULE,
  stair_clear_width: STAIR_CLEAR_WIDTH_RULE,
  stair_rise: STAIR_RISE_RULE,
  stair_riser_height: STAIR_RISER_HEIGHT_RULE,
  stair_fit: STAIR_FIT_RULE,
  stair_collision: STAIR_COLLISION_RULE,
  guard_required: GUARD_REQUIRED_RULE,
  bracing_required: BRACING_REQUIRED_RULE,
  roof_not_checked: ROOF_NOT_CHECKED_RULE,
};

export const RULE_IDS = Object.keys(RULES) as RuleId[];
