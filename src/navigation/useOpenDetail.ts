import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPLIT_LAYOUT_MIN_WIDTH } from '../constants/theme';
import { selectActiveContext } from '../store/context/selectors';
import { useAppSelector } from '../store/hooks';
import { DETAIL_ROUTES, type ListTab } from './detailRoutes';
import { useMainNavigation } from './useMainNavigation';

export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= SPLIT_LAYOUT_MIN_WIDTH;
}

/** Returns a function that opens a detail of `tab`: beside its list when they fit, else on the stack. */
export function useOpenDetail(tab: ListTab): (id: string) => void {
  const navigation = useMainNavigation();
  const isSplit = useIsSplitLayout();
  const context = useAppSelector(selectActiveContext);
  return useCallback(
    id => {
      if (context === null) {
        return;
      }
      const selection = { id, context };
      if (isSplit) {
        navigation.navigate(
          'Tabs',
          { screen: tab, params: { selection }, merge: true },
          { pop: true },
        );
      } else {
        navigation.navigate(DETAIL_ROUTES[tab].screen, selection);
      }
    },
    [context, isSplit, navigation, tab],
  );
}
