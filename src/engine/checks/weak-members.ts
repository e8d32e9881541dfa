import type { CheckReport } from './issue';

/** Returns the ids of the members and footings that fail a rule. They are drawn in red. */
export function getWeakMemberIds({ issueGroups }: CheckReport): Set<string> {
  return new Set(
    issueGroups.flatMap((group) => (group.severity === 'fail' ? group.memberIds : [])),
  );
}
