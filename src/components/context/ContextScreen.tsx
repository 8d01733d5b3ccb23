import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveScope, type ActiveScope } from '../../hooks/useActiveScope';
import {
  selectCompanies,
  selectCompaniesError,
} from '../../store/context/selectors';
import { companiesRequested } from '../../store/context/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { ScreenContent } from '../common/ScreenContent';
import { SkeletonRows } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';
import { ContextHeader } from './ContextHeader';

interface ContextScreenProps {
  headerAction?: ReactNode;
  children: (scope: ActiveScope) => ReactNode;
}

/** A main screen that needs a company: the header, then `children` or the reason why there is none. */
export function ContextScreen({ headerAction, children }: ContextScreenProps) {
  const scope = useActiveScope();
  return (
    <Screen>
      <ContextHeader action={headerAction} />
      {scope ? children(scope) : <MissingCompany />}
    </Screen>
  );
}

function MissingCompany() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const companies = useAppSelector(selectCompanies);
  const error = useAppSelector(selectCompaniesError);
  const reloadCompanies = () => dispatch(companiesRequested());

  if (companies === null || error !== null) {
    return (
      <LoadingState error={error} onRetry={reloadCompanies}>
        <SkeletonRows rowCount={5} />
      </LoadingState>
    );
  }
  return (
    <ScreenContent>
      <StateMessage
        icon="office-building-outline"
        title={t('context.noCompanies.title')}
        message={t('context.noCompanies.message')}
        action={{
          label: t('context.noCompanies.action'),
          onPress: reloadCompanies,
        }}
      />
    </ScreenContent>
  );
}
