import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { toast } from 'sonner-native';

import { STORE_UNAVAILABLE_TEXT } from './billing-messages';
import type { ProductId } from '../../services/billing-service';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { useAsyncAction } from '../../ui/use-async-action';

type ManageSubscriptionButtonProps = { productId: ProductId; style?: StyleProp<ViewStyle> };

export function ManageSubscriptionButton({
  productId,
  style,
}: ManageSubscriptionButtonProps): ReactElement {
  const { billing } = useServices();
  const { runAction: openSettings } = useAsyncAction(
    () => billing.openSubscriptionSettings(productId),
    () => toast.error(STORE_UNAVAILABLE_TEXT.title),
  );
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label="Manage subscription"
      onPress={openSettings}
      style={style}
    />
  );
}
