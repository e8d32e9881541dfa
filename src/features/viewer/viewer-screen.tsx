import Box from 'lucide-react-native/icons/box';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { DeckViewer } from './deck-viewer';
import { useSceneContent } from './use-scene-content';
import { useProject } from '../../project/project-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';

function GraphicsErrorState({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconTile icon={Box} tone="neutral" size={72} />}
      title="3D view unavailable"
      message="This device couldn’t start its 3D graphics. Nothing is lost, and the plan, the check and the lists still work."
    >
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

export function ViewerScreen(): ReactElement {
  // The engine runs outside the boundary, so that its errors are not reported as graphics failures.
  const { content, setMode } = useSceneContent(useProject());
  return (
    <ErrorBoundary FallbackComponent={GraphicsErrorState}>
      <DeckViewer content={content} onModeChange={setMode} />
    </ErrorBoundary>
  );
}
