import type { ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { useServices } from '../services/services';
import { TextLink } from '../ui/text-link';
import { SPACING } from '../ui/theme';

function openWebPage(url: string): void {
  Linking.openURL(url).catch(() => toast.error('Couldn’t open the page', { description: url }));
}

/** `children` are further links, which precede Terms of Use and Privacy Policy. */
export function LegalLinkRow({ children }: { children?: ReactNode }): ReactElement {
  const { termsUrl, privacyUrl } = useServices().legalLinks;
  return (
    <View style={styles.row}>
      {children}
      <TextLink role="link" label="Terms of Use" onPress={() => openWebPage(termsUrl)} />
      <TextLink role="link" label="Privacy Policy" onPress={() => openWebPage(privacyUrl)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
});
