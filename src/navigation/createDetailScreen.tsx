import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentType } from 'react';

import { Screen } from '../components/common/Screen';
import { selectActiveCompany } from '../store/context/selectors';
import { useAppSelector } from '../store/hooks';
import type { ListTab } from './detailRoutes';
import type { DetailProps, Selection } from './types';
import { useMainNavigation } from './useMainNavigation';
import { useIsSplitLayout, useOpenDetail } from './useOpenDetail';

/** Returns the stack screen for a tab's detail. In a wide window, it hands over to the SplitLayout. */
export function createDetailScreen(
  tab: ListTab,
  Detail: ComponentType<DetailProps>,
) {
  return function DetailScreen({ route }: { route: { params: Selection } }) {
    const { id, context } = route.params;
    const navigation = useMainNavigation();
    const isSplit = useIsSplitLayout();
    const isFocused = useIsFocused();
    const openDetail = useOpenDetail(tab);
    const company = useAppSelector(selectActiveCompany);
    // False after the user loses access to the company while this screen is open.
    const isAccessible = company?.id === context.companyId;

    useEffect(() => {
      if (isFocused && !isAccessible) {
        navigation.popToTop();
      } else if (isFocused && isSplit) {
        openDetail(id);
      }
    }, [id, isAccessible, isFocused, isSplit, navigation, openDetail]);

    return (
      <Screen>
        {isAccessible && (
          <Detail
            key={id}
            id={id}
            company={company}
            onBack={navigation.goBack}
          />
        )}
      </Screen>
    );
  };
}
