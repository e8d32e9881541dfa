import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DeleteAccountDialog } from './delete-account-dialog';
import { SignOutDialog } from './sign-out-dialog';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type ActionRowProps = { icon: LucideIcon; color: ColorName; label: string; onPress: () => void };

function ActionRow({ icon, color, label, onPress }: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function AccountActions(): ReactElement {
  const styles = useStyles();
  const [openDialog, setOpenDialog] = useState<'sign_out' | 'delete' | null>(null);
  return (
    <Card>
      <ActionRow
        icon={LogOut}
        color="text"
        label="Sign out"
        onPress={() => setOpenDialog('sign_out')}
      />
      <View style={styles.divider} />
      <ActionRow
        icon={Trash}
        color="fail"
        label="Delete account"
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'sign_out' && <SignOutDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'delete' && <DeleteAccountDialog onClose={() => setOpenDialog(null)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
