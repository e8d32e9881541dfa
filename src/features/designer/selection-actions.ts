import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';

import type { DesignerActions } from './designer-store';
import type { EditTarget } from '../../editor/hit-test';
import { toggleHouseEdge } from '../../editor/house-edits';
import { convertToCustom, insertVertex, removeVertex } from '../../editor/outline-edits';
import { addStair, removeStair } from '../../editor/stair-edits';
import type { DeckDesign } from '../../engine/design/deck-design';
import { isRegularShape } from '../../engine/design/templates';

type SelectionAction = {
  label: string;
  icon: LucideIcon;
  isAvailable: boolean;
  /** When defined, the action is a switch with this state. */
  isChecked?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
};

export function listSelectionActions(
  design: DeckDesign,
  { type, index }: EditTarget,
  { applyEdit, previewLength }: DesignerActions,
): SelectionAction[] {
  const isCustom = design.shape === 'custom';
  const isHouseEdge = design.houseEdgeIndexes.includes(index);
  const actions: SelectionAction[] = [
    {
      label: type === 'edge' ? 'Length' : 'Width',
      icon: Ruler,
      isAvailable: type !== 'vertex' || isRegularShape(design.shape),
      onPress: () => previewLength(design),
    },
    {
      label: 'Add stairs',
      icon: Footprints,
      isAvailable: type === 'edge' && !isHouseEdge,
      onPress: () =>
        applyEdit(addStair(design, index), {
          type: 'stair',
          index: design.properties.stairs.length,
        }),
    },
    {
      label: 'Against house',
      icon: House,
      isAvailable: type === 'edge' && design.shape !== 'freestanding',
      isChecked: isHouseEdge,
      onPress: () => applyEdit(toggleHouseEdge(design, index)),
    },
    {
      label: 'Add corner',
      icon: CirclePlus,
      isAvailable: type === 'edge' && isCustom,
      onPress: () => applyEdit(insertVertex(design, index), { type: 'vertex', index: index + 1 }),
    },
    {
      label: 'Make custom',
      icon: PenTool,
      isAvailable: type !== 'stair' && !isCustom,
      onPress: () => applyEdit({ design: convertToCustom(design), error: null }),
    },
    {
      label: 'Remove corner',
      icon: Trash,
      isAvailable: type === 'vertex' && isCustom,
      isDestructive: true,
      onPress: () => applyEdit(removeVertex(design, index)),
    },
    {
      label: 'Remove stairs',
      icon: Trash,
      isAvailable: type === 'stair',
      isDestructive: true,
      onPress: () => applyEdit({ design: removeStair(design, index), error: null }),
    },
  ];
  return actions.filter((action) => action.isAvailable);
}
