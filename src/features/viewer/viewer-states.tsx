import Box from 'lucide-react-native/icons/box';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { LoadingState } from '../../ui/loading-state';

/** Covers its parent. */
export function ViewerLoadingState(): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <LoadingState label="Building your deck in 3D…" />
    </View>
  );
}

export function GraphicsErrorState({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconTile icon={Box} tone="neutral" size={72} />}
      title="3D view unavailable"
      message="This device couldn’t start its 3D graphics. Your deck is safe, and the plan, the check and the lists still work."
    >
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
