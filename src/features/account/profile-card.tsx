import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { HeroIllustration } from '../../project/illustration/hero-illustration';
import { LawnBackdrop } from '../../project/illustration/lawn-backdrop';
import { displayNameSchema, type User } from '../../protocol/auth-schema';
import { useSession } from '../../session/session-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { useIsTabletLayout } from '../../ui/layout';
import { NameDialog } from '../../ui/name-dialog';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';

function GuestProfile(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon={UserRound} tone="neutral" />
      <View style={styles.text}>
        <Text variant="subheading">Guest</Text>
        <Text color="textMuted">Not signed in</Text>
      </View>
    </View>
  );
}

function UserProfile({ user }: { user: User }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const identity = user.email ?? 'Apple account';
  const [initial] = user.displayName || identity;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="heading" color="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="subheading">{user.displayName ?? 'Your account'}</Text>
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
    </View>
  );
}

export function ProfileCard({ user }: { user: User | null }): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTabletLayout();
  return (
    <Card style={styles.card}>
      {isTablet && (
        <View style={styles.artwork}>
          <LawnBackdrop />
          <HeroIllustration style={styles.hero} />
        </View>
      )}
      {user ? <UserProfile user={user} /> : <GuestProfile />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, overflow: 'hidden' },
  artwork: { flexGrow: 1, minHeight: 320 },
  hero: { flexGrow: 1, margin: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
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
