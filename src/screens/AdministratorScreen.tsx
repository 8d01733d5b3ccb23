import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../components/auth/AuthLayout';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Text } from '../components/common/Text';
import { useSagaTask } from '../hooks/useSagaTask';
import { useAppSelector } from '../store/hooks';
import { openWebPlatform, signOut } from '../store/session/sagas';
import { selectUser } from '../store/session/selectors';

export function AdministratorScreen() {
  const { t } = useTranslation();
  const email = useAppSelector(selectUser)?.email ?? '';
  const openTask = useSagaTask(openWebPlatform);
  const signOutTask = useSagaTask(signOut);
  const error = openTask.error ?? signOutTask.error;
  return (
    <AuthLayout
      icon="monitor-dashboard"
      title={t('auth.administrator.title')}
      subtitle={t('auth.administrator.message')}
      footer={
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('auth.administrator.signedInAs', { email })}
        </Text>
      }
    >
      {error && <Notice tone="negative" message={error.message} />}
      <Button
        label={t('auth.administrator.open')}
        icon="open-in-new"
        onPress={openTask.run}
      />
      <Button
        label={t('auth.signOut.action')}
        variant="secondary"
        onPress={signOutTask.run}
      />
    </AuthLayout>
  );
}
