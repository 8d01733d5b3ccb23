import { useTranslation } from 'react-i18next';

import type { ActiveScope } from '../../hooks/useActiveScope';
import { contextSelected } from '../../store/context/slice';
import { useAppDispatch } from '../../store/hooks';
import { formatPeriod } from '../../utils/periods';
import { StateMessage } from '../common/StateMessage';

/** Says that the active period has no trial balance, and offers the latest one that has. */
export function EmptyPeriod({ company, context }: ActiveScope) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startMonth = company.fiscalYearStartMonth;
  const latestPeriod = company.importedPeriods.at(-1);
  return (
    <StateMessage
      icon="calendar-blank-outline"
      title={t('context.emptyPeriod.title', {
        period: formatPeriod(context, startMonth),
      })}
      message={t('context.emptyPeriod.message')}
      action={
        latestPeriod && {
          label: t('context.emptyPeriod.action', {
            period: formatPeriod(latestPeriod, startMonth),
          }),
          onPress: () =>
            dispatch(contextSelected({ ...context, ...latestPeriod })),
        }
      }
    />
  );
}
