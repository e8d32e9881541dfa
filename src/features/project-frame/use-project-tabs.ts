import { useSegments } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import List from 'lucide-react-native/icons/list';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useProjectState } from '../../project/project-context';
import { switchProjectTab, type ProjectTab } from '../../project/project-tabs';
import type { SegmentOption } from '../../ui/segmented-control';

const TAB_OPTIONS: Required<SegmentOption<ProjectTab>>[] = [
  { value: 'plan', label: 'Plan', icon: PencilRuler },
  { value: '3d', label: '3D', icon: Box },
  { value: 'check', label: 'Check', icon: ShieldCheck },
  { value: 'materials', label: 'Materials', icon: List },
  { value: 'export', label: 'Export', icon: Share },
];

type ProjectTabs = {
  options: typeof TAB_OPTIONS;
  value: ProjectTab;
  onChange: (tab: ProjectTab) => void;
};

export function useProjectTabs(): ProjectTabs {
  const projectId = useProjectState((state) => state.project.id);
  const lastSegment = useSegments().at(-1);
  return {
    options: TAB_OPTIONS,
    value: TAB_OPTIONS.find((option) => option.value === lastSegment)?.value ?? 'plan',
    onChange: (tab) => switchProjectTab(projectId, tab),
  };
}
