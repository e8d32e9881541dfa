import { useDeferredValue, useLayoutEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { AdvancedSection } from './advanced-section';
import { BasicFields } from './basic-fields';
import { BeamsSection } from './beams-section';
import { DeckingSection } from './decking-section';
import { LoadsSection } from './loads-section';
import { ProjectSection } from './project-section';
import { StairsSection } from './stairs-section';
import { useProjectActions } from '../../project/project-context';
import { usePropertiesLayout } from '../../project/use-properties-layout';
import { Sheet, SheetBody } from '../../ui/sheet';

function PropertiesForm(): ReactElement {
  const { commitPendingEdit } = useProjectActions();
  // Sections that start outside the viewport mount in a second render, so the sheet opens sooner.
  const hasRendered = useDeferredValue(true, false);

  // Neither leaving the app nor the remount after a rotation blurs the focused input.
  useLayoutEffect(() => {
    const appStateListener = AppState.addEventListener('change', commitPendingEdit);
    return () => {
      appStateListener.remove();
      commitPendingEdit();
    };
  }, [commitPendingEdit]);

  return (
    <SheetBody>
      <BasicFields />
      <BeamsSection />
      {hasRendered && (
        <>
          <DeckingSection />
          <StairsSection />
          <LoadsSection />
          <ProjectSection />
          <AdvancedSection />
        </>
      )}
    </SheetBody>
  );
}

export function PropertiesSheet(): ReactElement {
  const { placement, height } = usePropertiesLayout();
  const { setPropertiesOpen } = useProjectActions();
  return (
    <Sheet
      title="Properties"
      closeLabel="Done"
      placement={placement}
      height={height}
      onClose={() => setPropertiesOpen(false)}
    >
      <PropertiesForm />
    </Sheet>
  );
}
