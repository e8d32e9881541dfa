import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';

export function NotFoundScreen(): ReactElement {
  return (
    <EmptyState
      illustration={<IconTile icon={Signpost} tone="accent" size={72} />}
      title="Page not found"
      message="That link doesn’t lead anywhere in this app."
    >
      <Button label="Go to Projects" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
