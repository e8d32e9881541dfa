import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Checkout } from './use-checkout';
import { useServices } from '../../services/services';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type TextLinkProps = {
  role: 'button' | 'link';
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

function TextLink(props: TextLinkProps): ReactElement {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="caption" weight="semibold" color="accent">
        {props.label}
      </Text>
    </Touchable>
  );
}

function openWebPage(url: string): void {
  Linking.openURL(url).catch(() =>
    toast.error('The page could not be opened', { description: url }),
  );
}

export function PaywallLinks({ checkout }: { checkout: Checkout }): ReactElement {
  const { termsUrl, privacyUrl } = useServices().legalLinks;
  return (
    <View style={styles.links}>
      <TextLink
        role="button"
        label="Restore purchases"
        isDisabled={checkout.isBusy}
        onPress={checkout.restorePurchases}
      />
      <TextLink role="link" label="Terms of Use" onPress={() => openWebPage(termsUrl)} />
      <TextLink role="link" label="Privacy Policy" onPress={() => openWebPage(privacyUrl)} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
  link: { justifyContent: 'center' },
});
