import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type SectionProps = { title: string; children: ReactNode };

export function Section({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function CollapsedSection({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.section}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="subheading">{title}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: SPACING.lg,
    marginTop: SPACING.xs,
    paddingTop: SPACING.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.md,
  },
}));
