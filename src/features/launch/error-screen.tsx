import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconTile icon={Wrench} tone="fail" size={72} />}
      title="Something went wrong"
      message="Your saved decks are safe. If this keeps happening, close the app and open it again."
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
