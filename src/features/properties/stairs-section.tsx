import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import { Section } from './section';
import { StairEditor } from './stair-editor';
import { useProperty } from './use-property';
import { getEditErrorMessage } from '../../editor/edit-result';
import { MAX_STAIR_COUNT } from '../../engine/design/limits';
import { updateProperties } from '../../engine/design/update-properties';
import { findBestStair } from '../../engine/stairs/stair-placement';
import { useProjectActions, useProjectState } from '../../project/project-context';
import { Button } from '../../ui/button';
import { SwitchRow } from '../../ui/switch-row';

export function StairsSection(): ReactElement {
  const { updateDesign } = useProjectActions();
  const units = useProjectState((state) => state.project.units);
  const stairs = useProperty('stairs').value;

  function addStair(): void {
    updateDesign((design) => {
      const stair = findBestStair(design);
      if (stair) return updateProperties(design, { stairs: [...design.properties.stairs, stair] });

      if (stairs.length < MAX_STAIR_COUNT) toast.error('No edge has room for more stairs');
      else toast.error(getEditErrorMessage('too_many_stairs', units));
      return design;
    });
  }

  return (
    <Section title="Railing and stairs">
      <SwitchRow label="Railing" hint="Required above 30 in (76 cm)" {...useProperty('railing')} />
      {stairs.map((stair, stairIndex) => (
        // A removal shifts the indexes, and a field must not keep the text of another stair.
        <StairEditor key={`${stairIndex}/${stairs.length}`} stair={stair} stairIndex={stairIndex} />
      ))}
      <Button variant="tonal" icon={Plus} label="Add stairs" onPress={addStair} />
    </Section>
  );
}
