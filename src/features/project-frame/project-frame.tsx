import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { MissingProjectScreen } from './missing-project-screen';
import { SaveFailureNotice } from './save-failure-notice';
import { TabBar } from './tab-bar';
import { Toolbar } from './toolbar';
import { useProjectState } from '../../project/project-context';
import { usePropertiesLayout } from '../../project/use-properties-layout';
import { useIsWideLayout } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';

type ProjectFrameProps = { propertiesSheet: ReactNode; children: ReactNode };

/** Surrounds the tabs of a project. The content shrinks to stay visible beside Properties. */
export function ProjectFrame({ propertiesSheet, children }: ProjectFrameProps): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { placement, coveredInsets } = usePropertiesLayout();
  const isPropertiesOpen = useProjectState((state) => state.isPropertiesOpen);
  const isDeletedRemotely = useProjectState((state) => state.isDeletedRemotely);
  const remoteChangeCount = useProjectState((state) => state.remoteChangeCount);

  useEffect(() => {
    if (remoteChangeCount > 0) {
      toast.info('This deck was changed on another device', { id: 'remote-change' });
    }
  }, [remoteChangeCount]);

  if (isDeletedRemotely) {
    return (
      <MissingProjectScreen
        title="This deck was deleted"
        message="It was deleted on another device that is signed in to your account."
      />
    );
  }
  return (
    <View style={styles.frame}>
      <Toolbar />
      <SaveFailureNotice />
      <View style={styles.frame}>
        <View
          style={[
            placement === 'side' ? styles.frame : styles.content,
            isPropertiesOpen && coveredInsets,
          ]}
        >
          <View style={styles.content}>{children}</View>
        </View>
        {!isWideLayout && !isPropertiesOpen && <TabBar />}
        {isPropertiesOpen && propertiesSheet}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
