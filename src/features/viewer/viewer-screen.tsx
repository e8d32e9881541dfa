import { lazy, Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { GraphicsErrorState, ViewerLoadingState } from './viewer-states';

// A dynamic import defers the evaluation of three until this screen first opens.
const DeckViewer = lazy(() => import('./deck-viewer'));

export function ViewerScreen(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={GraphicsErrorState}>
      <Suspense fallback={<ViewerLoadingState />}>
        <DeckViewer />
      </Suspense>
    </ErrorBoundary>
  );
}
