import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { SearchField } from './SearchField';

export interface SearchProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
}

interface ListControlsProps extends SearchProps {
  searchLabel: string;
  searchPlaceholder: string;
}

/** The bar above a list: its search field while that is open, then `children`. */
export function ListControls({
  searchLabel,
  searchPlaceholder,
  searchText,
  onSearchTextChange,
  children,
}: PropsWithChildren<ListControlsProps>) {
  return (
    <View style={styles.controls}>
      {searchText !== null && (
        <SearchField
          label={searchLabel}
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
