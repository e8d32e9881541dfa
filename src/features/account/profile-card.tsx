import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { displayNameSchema, type User } from '../../protocol/auth-schema';
import { useSession } from '../../session/session-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { NameDialog } from '../../ui/name-dialog';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const identity = user.email ?? 'Apple account';
  const [initial] = user.displayName || identity;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="subheading">{user.displayName ?? 'Signed in'}</Text>
        <Text color="textMuted">{identity}</Text>
      </View>
      <IconButton icon={Pencil} label="Edit your name" onPress={() => setIsEditing(true)} />
      {isEditing && (
        <NameDialog
          title="Your name"
          initialName={user.displayName ?? ''}
          nameSchema={displayNameSchema}
          onSave={(name) => session.setDisplayName(name || null)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
