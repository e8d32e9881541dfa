import type { MemberType } from './member';

export const MEMBER_TYPE_LABELS: Record<MemberType, string> = {
  joist: 'Joist',
  rim: 'Rim',
  ledger: 'Ledger',
  beam: 'Beam',
  post: 'Post',
  blocking: 'Blocking',
  brace: 'Knee brace',
  decking: 'Deck board',
  railpost: 'Railing post',
  rail: 'Rail',
  rail_cap: 'Rail cap',
  baluster: 'Baluster',
  handrail: 'Handrail',
  handrail_block: 'Handrail block',
  stringer: 'Stair stringer',
  stair_header: 'Stair header',
  stair_post: 'Stair post',
  tread: 'Tread',
  nosing: 'Top nosing',
  riser: 'Riser',
  roof_post: 'Roof post',
  roof_header: 'Roof header',
  rafter: 'Rafter',
};

/** Lists the distinct `types` in the order of MEMBER_TYPE_LABELS: `Joist, blocking`. */
export function formatMemberTypes(types: readonly MemberType[]): string {
  const distinctTypes = new Set<string>(types);
  return Object.entries(MEMBER_TYPE_LABELS)
    .filter(([type]) => distinctTypes.has(type))
    .map(([, label], index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}
