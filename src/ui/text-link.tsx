import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

type TextLinkProps = {
  role: 'button' | 'link';
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

export function TextLink(props: TextLinkProps): ReactElement {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="caption" weight="semibold" color="accent">
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
