import { usePreventRemove } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProjectActions, useProjectState } from '../../project/project-context';
import { Banner } from '../../ui/banner';
import { Dialog } from '../../ui/dialog';
import { SPACING } from '../../ui/theme';
import { WRITE_FAILURE_HINT } from '../../ui/write-failure-hint';

/** Reports a failed write, and defers leaving the project until its changes are saved or discarded. */
export function SaveFailureNotice(): ReactElement | null {
  const saveStatus = useProjectState((state) => state.saveStatus);
  const { retrySave } = useProjectActions();
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const canLeave = saveStatus === 'saved' || isDiscarding;

  usePreventRemove(!canLeave, setBlockedNavigation);
  useEffect(() => {
    if (canLeave) blockedNavigation?.repeat();
  }, [canLeave, blockedNavigation]);

  if (saveStatus !== 'failed') return null;
  return (
    <>
      <Banner
        tone="fail"
        icon={CircleAlert}
        title="Your last changes are not saved"
        message={`They are still here. ${WRITE_FAILURE_HINT}`}
        action={{ label: 'Try again', onPress: retrySave }}
        style={styles.banner}
      />
      {blockedNavigation && !isDiscarding && (
        <Dialog
          title="Leave without saving?"
          message="Your last changes couldn’t be saved. If you leave now, you’ll lose them."
          cancelLabel="Stay"
          confirmLabel="Discard changes"
          confirmVariant="destructive"
          onCancel={() => setBlockedNavigation(null)}
          onConfirm={() => setIsDiscarding(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.sm } });
