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
import { useProject, useProjectActions } from '../../project/project-context';
import { Button } from '../../ui/button';
import { SwitchRow } from '../../ui/switch-row';

export function StairsSection(): ReactElement {
  const { updateDesign } = useProjectActions();
  const { design, units } = useProject();
  const { stairs } = design.properties;

  function addStair(): void {
    updateDesign((latestDesign) => {
      const stair = findBestStair(latestDesign);
      if (stair) {
        return updateProperties(latestDesign, {
          stairs: [...latestDesign.properties.stairs, stair],
        });
      }

      if (stairs.length < MAX_STAIR_COUNT) toast.error('No edge has room for more stairs');
      else toast.error(getEditErrorMessage('too_many_stairs', units));
      return latestDesign;
    });
  }

  return (
    <Section title="Railing and stairs">
      <SwitchRow label="Railing" hint="Required above 30 in (76 cm)" {...useProperty('railing')} />
      {stairs.map((_, stairIndex) => (
        // A removal shifts the indexes, and a field must not keep the text of another stair.
        <StairEditor
          key={`${stairIndex}/${stairs.length}`}
          design={design}
          stairIndex={stairIndex}
        />
      ))}
      {/* The key replaces the button, so the second tap of a double tap has no target. */}
      <Button
        key={stairs.length}
        variant="tonal"
        icon={Plus}
        label="Add stairs"
        onPress={addStair}
      />
    </Section>
  );
}
