import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../engine/units/format';
import { useSyncLabel } from '../../session/use-sync-label';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { usePagePadding, usePageTopPadding } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';

const INLINE_SEARCH_MIN_WIDTH = 760;

type ProjectsHeaderProps = {
  projectCount: number;
  query: string;
  onChangeQuery: (query: string) => void;
  onNewProject: () => void;
};

export function ProjectsHeader({
  projectCount,
  query,
  onChangeQuery,
  onNewProject,
}: ProjectsHeaderProps): ReactElement {
  const padding = usePagePadding();
  const paddingTop = usePageTopPadding();
  const syncLabel = useSyncLabel();
  const { width, fontScale } = useWindowDimensions();
  const isSearchInline = width >= INLINE_SEARCH_MIN_WIDTH * fontScale;
  const hasProjects = projectCount > 0;

  const controls = hasProjects && (
    <View style={styles.controls}>
      <Input
        label="Search by name"
        placeholder="Search by name"
        returnKeyType="search"
        autoCorrect={false}
        value={query}
        onChangeText={onChangeQuery}
        leading={
          <View style={styles.searchIcon}>
            <Icon icon={Search} color="textMuted" size={18} />
          </View>
        }
        trailing={
          query !== '' && (
            <IconButton icon={X} label="Clear search" onPress={() => onChangeQuery('')} />
          )
        }
        style={isSearchInline ? styles.inlineSearch : styles.search}
      />
      <Button
        icon={Plus}
        label={isSearchInline ? 'New project' : 'New'}
        accessibilityLabel="New project"
        onPress={onNewProject}
      />
    </View>
  );

  return (
    <View style={[styles.header, padding, { paddingTop }]}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="display" role="heading">
            Projects
          </Text>
          {hasProjects && (
            <Text color="textMuted">{`${formatCount(projectCount, 'deck')} · ${syncLabel}`}</Text>
          )}
        </View>
        {isSearchInline && controls}
        <IconButton
          icon={UserRound}
          label="Account"
          variant="filled"
          onPress={() => router.navigate('/account')}
        />
      </View>
      {!isSearchInline && controls}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  controls: { flexDirection: 'row', gap: SPACING.md },
  search: { flex: 1 },
  inlineSearch: { width: 224 },
  searchIcon: { marginLeft: SPACING.lg, marginRight: -SPACING.xs },
});
