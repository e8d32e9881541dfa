import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import { Section } from './section';
import { StairEditor } from './stair-editor';
import { useProperty } from './use-property';
import { getEditErrorMessage } from '../../editor/edit-result';
import { MAX_STAIR_COUNT } from '../../engine/design/limits';
import { findBestStair } from '../../engine/stairs/stair-placement';
import { useProjectStore } from '../../project/project-context';
import { Button } from '../../ui/button';
import { SwitchRow } from '../../ui/switch-row';

export function StairsSection(): ReactElement {
  const store = useProjectStore();
  const stairs = useProperty('stairs');

  function addStair(): void {
    const { design, units } = store.getState().project;
    const stair = findBestStair(design);
    if (stair) stairs.onChange([...stairs.value, stair]);
    else if (stairs.value.length < MAX_STAIR_COUNT) toast.error('No edge has room for more stairs');
    else toast.error(getEditErrorMessage('too_many_stairs', units));
  }

  return (
    <Section title="Railing and stairs">
      <SwitchRow label="Railing" hint="Required above 30 in (76 cm)" {...useProperty('railing')} />
      {stairs.value.map((stair, stairIndex) => (
        <StairEditor key={stairIndex} stair={stair} stairIndex={stairIndex} />
      ))}
      <Button variant="tonal" icon={Plus} label="Add stairs" onPress={addStair} />
    </Section>
  );
}
