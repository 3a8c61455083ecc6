import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { useSettings } from '../../components/context/AppContext';
import { EmptyState, ERROR_PATTERN_IDS } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen, SCREEN_CONTENT_STYLE } from '../../components/layout/Screen';
import { Footnote, SectionTitle } from '../../components/layout/Section';
import { searchApps } from '../../domain/appSearch';
import type { InstalledApp } from '../../services/nativeContract';
import { SPACING } from '../../theme/tokens';
import { AppRow, type AppListName } from './AppRow';
import { formatAppCount } from './formatAppCount';
import { useAppIndex } from './useAppIndex';

export function ChosenAppsScreen(): ReactNode {
  return <AppPicker listName="chosenPackageNames" />;
}

export function ExcludedAppsScreen(): ReactNode {
  return <AppPicker listName="excludedPackageNames" />;
}

/** Each tap is stored at once, so there is nothing to confirm or to lose. */
function AppPicker({ listName }: { listName: AppListName }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const packageNames = useSettings(({ automation }) => automation[listName]);
  const isSuggested = (app: InstalledApp): boolean =>
    listName === 'excludedPackageNames' && app.role !== null;
  const { result, reloadApps } = useAppIndex(
    (app) => packageNames.includes(app.packageName) || isSuggested(app),
  );
  const apps = result.phase === 'loaded' ? searchApps(result.index, query) : [];

  const placeholders = {
    loading: <LoadingState text={t('automation.picker.loading')} />,
    failed: (
      <EmptyState
        patternIds={ERROR_PATTERN_IDS}
        title={t('automation.picker.failedTitle')}
        text={t('automation.picker.failedText')}
        action={{ label: t('common.tryAgain'), onPress: reloadApps }}
      />
    ),
    loaded: (
      <EmptyState
        patternIds={['scales', 'houndstooth', 'clover']}
        title={t('automation.picker.noMatchTitle')}
        text={t('automation.picker.noMatchText', { query })}
        action={{ label: t('automation.picker.clearSearch'), onPress: () => setQuery('') }}
      />
    ),
  };

  return (
    <Screen title={t(`automation.picker.${listName}.title`)}>
      <Searchbar
        value={query}
        placeholder={t('automation.picker.search')}
        searchAccessibilityLabel={t('automation.picker.search')}
        clearAccessibilityLabel={t('automation.picker.clearSearch')}
        autoCorrect={false}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={apps}
        keyExtractor={({ packageName }) => packageName}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={9}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item, index }) => (
          <AppRow
            app={item}
            listName={listName}
            isSuggested={isSuggested(item)}
            isFirst={index === 0}
            isLast={index === apps.length - 1}
          />
        )}
        ListEmptyComponent={placeholders[result.phase]}
        ListHeaderComponent={
          query === '' ? (
            <View style={styles.header}>
              <Footnote text={t(`automation.picker.${listName}.text`)} />
              <Footnote text={t('automation.picker.workProfile')} />
              <SectionTitle title={formatAppCount(packageNames.length, t)} />
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
