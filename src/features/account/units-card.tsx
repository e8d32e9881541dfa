import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { showSaveFailure } from './show-save-failure';
import type { Units } from '../../engine/units/units';
import { useSession } from '../../session/session-context';
import { useDefaultUnits } from '../../session/use-default-units';
import { SegmentedControl } from '../../ui/segmented-control';
import { StatusCard } from '../../ui/status-card';
import { UNIT_OPTIONS } from '../../ui/unit-options';

const MESSAGES: Record<Units, string> = {
  imperial: 'New decks use feet and inches.',
  metric: 'New decks use meters.',
};

export function UnitsCard(): ReactElement {
  const session = useSession();
  const defaultUnits = useDefaultUnits();
  return (
    <StatusCard tone="neutral" icon={Ruler} title="Default units" message={MESSAGES[defaultUnits]}>
      <SegmentedControl
        label="Default units"
        options={UNIT_OPTIONS}
        value={defaultUnits}
        onChange={(units) => session.setDefaultUnits(units).catch(showSaveFailure)}
      />
    </StatusCard>
  );
}
