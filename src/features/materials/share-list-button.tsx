import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import { useListLayout } from './use-list-layout';
import type { DeckLists } from '../../engine/materials/deck-lists';
import { formatMaterialListText } from '../../engine/materials/material-sections';
import { useProjectState } from '../../project/project-context';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { useAsyncAction } from '../../ui/use-async-action';

/** In a narrower row, the tabs leave room for the icon only. */
const MIN_LABELED_ROW_WIDTH = 480;

export function ShareListButton({ lists }: { lists: DeckLists }): ReactElement {
  const { share } = useServices();
  const { rowWidth } = useListLayout();
  const projectName = useProjectState((state) => state.project.name);
  const { runAction: shareList } = useAsyncAction(
    () =>
      share.shareText(formatMaterialListText(lists, projectName), `Materials for ${projectName}`),
    () => toast.error('Couldn’t share the list. Try again.'),
  );
  const props = { icon: Share, label: 'Share list', onPress: () => shareList() };
  return rowWidth >= MIN_LABELED_ROW_WIDTH ? (
    <Button variant="tonal" {...props} />
  ) : (
    <IconButton variant="filled" {...props} />
  );
}
