import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';

/** The Paywall's primary action, which is taller than other buttons. */
export function PaywallButton(props: Omit<ComponentProps<typeof Button>, 'style'>): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { minHeight: 52 } });
