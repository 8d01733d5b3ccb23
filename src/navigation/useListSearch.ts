import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';

import type { MainTabParamList } from './types';

type SearchableTab = 'Reconciliations' | 'Variances';

/**
 * Returns a tab's search text, which is null while the search is closed, and its setter.
 * The open state is a route parameter, so a link that replaces the parameters closes the search.
 */
export function useListSearch() {
  const navigation =
    useNavigation<BottomTabNavigationProp<MainTabParamList, SearchableTab>>();
  const { params } = useRoute<RouteProp<MainTabParamList, SearchableTab>>();
  const [text, setText] = useState('');
  const isOpen = params?.isSearchOpen ?? false;

  const setSearchText = (nextText: string | null) => {
    const isSearchOpen = nextText !== null;
    setText(nextText ?? '');
    if (isSearchOpen !== isOpen) {
      navigation.setParams({ isSearchOpen });
    }
  };
  return [isOpen ? text : null, setSearchText] as const;
}
