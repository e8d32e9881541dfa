import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Entitlement } from '../../project/premium/entitlement';
import { ManageSubscriptionButton } from '../../project/premium/manage-subscription-button';
import { useEntitlement } from '../../project/premium/use-entitlement';
import { getBackendErrorCode } from '../../services/backend-error';
import { useSession } from '../../session/session-context';
import { Banner } from '../../ui/banner';
import { Dialog } from '../../ui/dialog';
import { SPACING } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';

/** The subscription statuses in which the store will not charge again. */
const UNBILLED_STATUSES: Entitlement['status'][] = ['free', 'canceled', 'expired'];

function getFailureHint(error: unknown): string {
  const code = getBackendErrorCode(error);
  if (code === 'unauthorized') return 'Your session has expired. Sign in again first.';
  return code === 'unreachable' ? 'Check your connection and try again.' : 'Try again in a moment.';
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const { status, productId } = useEntitlement();
  const [failureHint, setFailureHint] = useState<string>();

  const { runAction: deleteAccount, isRunning } = useAsyncAction(
    async () => {
      setFailureHint(undefined);
      await session.deleteAccount();
      toast.success('Your account was deleted');
    },
    (error) => setFailureHint(getFailureHint(error)),
  );

  return (
    <Dialog
      title="Delete your account?"
      message="Your account and all its decks will be erased from this device and from our server. This can’t be undone."
      confirmLabel="Delete forever"
      confirmVariant="destructive"
      isBusy={isRunning}
      onConfirm={deleteAccount}
      // A request in progress cannot be withdrawn, so closing would mislead.
      onCancel={() => {
        if (!isRunning) onClose();
      }}
    >
      {productId !== null && !UNBILLED_STATUSES.includes(status) && (
        <View style={styles.billing}>
          <Banner
            tone="warn"
            icon={CreditCard}
            title="This doesn’t cancel Premium"
            message="Billing continues until you cancel your subscription in the store."
          />
          <ManageSubscriptionButton productId={productId} />
        </View>
      )}
      {failureHint !== undefined && (
        <Banner
          tone="fail"
          icon={CircleAlert}
          title="Couldn’t delete your account"
          message={failureHint}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ billing: { gap: SPACING.sm } });
