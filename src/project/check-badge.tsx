import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { getCheckState } from './check-state';
import { formatCount } from '../engine/units/format';
import type { Project } from '../protocol/project-schema';
import { Badge } from '../ui/badge';

export function getCheckBadgeProps(project: Project): Required<ComponentProps<typeof Badge>> {
  const issueCount = project.lastCheck?.issueCount ?? 0;
  switch (getCheckState(project)) {
    case 'pass':
      return { tone: 'pass', icon: CircleCheck, label: 'Passed' };
    case 'warn':
      return { tone: 'warn', icon: TriangleAlert, label: formatCount(issueCount, 'warning') };
    case 'fail':
      return { tone: 'fail', icon: CircleX, label: formatCount(issueCount, 'failure') };
    case 'stale':
      return { tone: 'neutral', icon: RotateCcwClock, label: 'Stale' };
    case 'unchecked':
      return { tone: 'neutral', icon: CircleDashed, label: 'Not checked' };
  }
}

export function CheckBadge({ project }: { project: Project }): ReactElement {
  return <Badge {...getCheckBadgeProps(project)} />;
}
