import type { ReactElement } from 'react';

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
      <SheetBody>
        <BasicFields />
        <BeamsSection />
        <DeckingSection />
        <StairsSection />
        <LoadsSection />
        <ProjectSection />
        <AdvancedSection />
      </SheetBody>
    </Sheet>
  );
}
