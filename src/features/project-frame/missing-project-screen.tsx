import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { closeProject } from '../../project/project-tabs';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';

type MissingProjectScreenProps = { title: string; message: string };

export function MissingProjectScreen(props: MissingProjectScreenProps): ReactElement {
  return (
    <EmptyState illustration={<IconTile icon={FileX} tone="neutral" size={72} />} {...props}>
      <Button label="Go to Projects" onPress={closeProject} />
    </EmptyState>
  );
}
