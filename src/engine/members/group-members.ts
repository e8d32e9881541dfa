import type { FramingMember, MemberType } from './member';

export type MembersByType = Partial<Record<MemberType, FramingMember[]>>;

export function groupMembersByType(members: readonly FramingMember[]): MembersByType {
  const membersByType: MembersByType = {};
  members.forEach((member) => (membersByType[member.type] ??= []).push(member));
  return membersByType;
}
