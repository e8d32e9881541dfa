import type { ReactElement } from 'react';

import { Section } from './section';
import { setAttachment } from '../../editor/house-edits';
import { AttachmentField } from '../../project/attachment-field';
import { useProjectActions, useProjectState } from '../../project/project-context';
import { SegmentedField } from '../../ui/field';
import { UNIT_OPTIONS } from '../../ui/unit-options';

export function ProjectSection(): ReactElement {
  const shape = useProjectState((state) => state.project.design.shape);
  const attachment = useProjectState((state) => state.project.design.attachment);
  const units = useProjectState((state) => state.project.units);
  const { updateDesign, updateMetadata } = useProjectActions();
  return (
    <Section title="Project">
      <AttachmentField
        shape={shape}
        value={attachment}
        onChange={(value) => updateDesign((design) => setAttachment(design, value))}
      />
      <SegmentedField
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onChange={(value) => updateMetadata({ units: value })}
      />
    </Section>
  );
}
