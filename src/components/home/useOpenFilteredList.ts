import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ReconciliationFilter } from '../../utils/reconciliations';

export function useOpenFilteredList(): (filter: ReconciliationFilter) => void {
  const navigation = useMainNavigation();
  return filter =>
    navigation.navigate('Tabs', {
      screen: 'Reconciliations',
      params: { filter },
    });
}
