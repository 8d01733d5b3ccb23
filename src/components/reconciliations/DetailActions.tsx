import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { ActionBar } from '../common/ActionBar';
import { CheckerActions } from './CheckerActions';
import { MakerActions } from './MakerActions';
import type { DetailSectionProps } from './types';

/** The role selects the bar, which stays mounted with its sheets while `allowedActions` changes. */
export function DetailActions(props: DetailSectionProps) {
  const { t } = useTranslation();
  const role = useAppSelector(selectUser)?.role;
  if (role === 'maker') {
    return <MakerActions {...props} />;
  }
  if (role === 'checker') {
    return <CheckerActions {...props} />;
  }
  return <ActionBar hint={t('reconciliation.readOnly.viewer')} />;
}
