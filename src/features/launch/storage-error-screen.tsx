import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<IconTile icon={HardDrive} tone="warn" size={72} />}
      title="Couldn’t open your decks"
      message="Nothing was deleted. Make sure this device has free storage, then try again."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
