import { useTranslation } from 'react-i18next';

import { useSagaTask } from '../../hooks/useSagaTask';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableLock } from '../../store/lock/sagas';
import { selectBiometricsAvailability } from '../../store/lock/selectors';
import { selectIsLockEnabled } from '../../store/settings/selectors';
import { lockSettingChanged } from '../../store/settings/slice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from './SwitchRow';

export function SecuritySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const availability = useAppSelector(selectBiometricsAvailability);
  const { run: confirmAndEnableLock } = useSagaTask(enableLock);

  return (
    <Section title={t('settings.security')}>
      <RowGroup>
        <SwitchRow
          icon="fingerprint"
          title={t('settings.appLock')}
          description={t(
            `settings.lockDescriptions.${availability ?? 'available'}`,
          )}
          isOn={isLockEnabled}
          // A lock that is on can always be turned off, even after the last fingerprint was removed.
          isDisabled={!isLockEnabled && availability !== 'available'}
          onChange={isOn =>
            isOn ? confirmAndEnableLock() : dispatch(lockSettingChanged(false))
          }
        />
      </RowGroup>
    </Section>
  );
}
