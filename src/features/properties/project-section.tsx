import type { ReactElement } from 'react';

import { Section } from './section';
import { setAttachment } from '../../editor/house-edits';
import { AttachmentField } from '../../project/attachment-field';
import { useProject, useProjectActions } from '../../project/project-context';
import { SegmentedField } from '../../ui/field';
import { UNIT_OPTIONS } from '../../ui/unit-options';

export function ProjectSection(): ReactElement {
  const { design, units } = useProject();
  const { updateDesign, updateMetadata } = useProjectActions();
  return (
    <Section title="Project">
      <AttachmentField
        shape={design.shape}
        value={design.attachment}
        onChange={(attachment) =>
          updateDesign((latestDesign) => setAttachment(latestDesign, attachment))
        }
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
