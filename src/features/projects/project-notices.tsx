import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../engine/units/format';
import { FREE_PROJECT_LIMIT } from '../../project/premium/gates';
import { useProjectLimitGate } from '../../project/premium/use-project-limit-gate';
import { SyncBanner } from '../../session/sync-banner';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme';

type ProjectNoticesProps = { projectCount: number; unreadableCount: number };

export function ProjectNotices({
  projectCount,
  unreadableCount,
}: ProjectNoticesProps): ReactElement {
  const { isUnlocked, runWhenUnlocked } = useProjectLimitGate(projectCount);
  return (
    <View style={styles.notices}>
      <SyncBanner />
      {unreadableCount > 0 && (
        <Banner
          tone="warn"
          icon={TriangleAlert}
          title={`Couldn’t open ${formatCount(unreadableCount, 'deck')}`}
          message="Nothing was deleted. Update the app and try again."
        />
      )}
      {!isUnlocked && (
        <Banner
          tone="accent"
          icon={Sparkles}
          title={`Free plan: ${FREE_PROJECT_LIMIT} decks`}
          message="Keep editing these, or go Premium to add more."
          action={{ label: 'Upgrade', onPress: () => runWhenUnlocked() }}
        />
      )}
      {/* This empty child adds a gap below the last notice, and none when there is no notice. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.lg } });
