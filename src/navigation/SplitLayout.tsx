import {
  useIsFocused,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ActiveScope } from '../hooks/useActiveScope';
import { createThemedStyles } from '../hooks/useTheme';
import type { ActiveContext } from '../store/context/slice';
import { comparePeriods } from '../utils/periods';
import { DETAIL_ROUTES, type ListTab } from './detailRoutes';
import type { DetailProps, MainTabParamList } from './types';
import { useIsSplitLayout, useOpenDetail } from './useOpenDetail';

interface SplitLayoutProps extends ActiveScope {
  renderList: (selectedId: string | undefined) => ReactNode;
  detailComponent: ComponentType<DetailProps>;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
}

/**
 * The body of a tab in DETAIL_ROUTES: its list, with the selected detail beside it in a wide
 * window. When the window becomes narrow, the selected detail moves onto the stack.
 */
export function SplitLayout({
  company,
  context,
  renderList,
  detailComponent: Detail,
  placeholder,
}: SplitLayoutProps) {
  const styles = useStyles();
  const route = useRoute<RouteProp<MainTabParamList, ListTab>>();
  const navigation =
    useNavigation<BottomTabNavigationProp<MainTabParamList, ListTab>>();
  const isSplit = useIsSplitLayout();
  const isFocused = useIsFocused();
  const openDetail = useOpenDetail(route.name);
  const selection = route.params?.selection;
  const selectedId =
    selection && isSameScope(route.name, selection.context, context)
      ? selection.id
      : undefined;

  useEffect(() => {
    if (!isSplit && isFocused && selectedId !== undefined) {
      navigation.setParams({ selection: undefined });
      openDetail(selectedId);
    }
  }, [isFocused, isSplit, navigation, openDetail, selectedId]);

  // Typing in the list's search field renders this component, and must not render the detail.
  const detail = useMemo(
    () =>
      selectedId && (
        <Detail key={selectedId} id={selectedId} company={company} />
      ),
    [Detail, company, selectedId],
  );

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.flexiblePane}>
        {renderList(isSplit ? selectedId : undefined)}
      </View>
      {isSplit && (
        <View style={styles.flexiblePane}>{detail ?? placeholder}</View>
      )}
    </View>
  );
}

function isSameScope(
  tab: ListTab,
  left: ActiveContext,
  right: ActiveContext,
): boolean {
  const isPeriodScoped = DETAIL_ROUTES[tab].scope === 'period';
  return (
    left.companyId === right.companyId &&
    (!isPeriodScoped || comparePeriods(left, right) === 0)
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '40%',
    minWidth: 340,
    maxWidth: 420,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  flexiblePane: { flex: 1 },
}));
