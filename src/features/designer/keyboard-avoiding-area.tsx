import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

type KeyboardAvoidingAreaProps = { isEnabled: boolean; children: ReactNode };

/** Shrinks to the space above the keyboard, wherever in the window it starts. */
export function KeyboardAvoidingArea({
  isEnabled,
  children,
}: KeyboardAvoidingAreaProps): ReactElement {
  const areaRef = useRef<ComponentRef<typeof View>>(null);
  const [windowTop, setWindowTop] = useState(0);
  return (
    <View
      ref={areaRef}
      onLayout={() => areaRef.current?.measureInWindow((_, top) => setWindowTop(top))}
      style={styles.area}
    >
      <KeyboardAvoidingView
        enabled={isEnabled}
        behavior="padding"
        keyboardVerticalOffset={windowTop}
        style={styles.area}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
