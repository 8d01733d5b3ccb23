import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionFailure, type ApiFailure } from '../../api/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ScreenContent } from './ScreenContent';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

interface LoadingStateProps {
  error: ApiFailure | null;
  onRetry: () => void;
  maxWidth?: number;
}

/** The body of a screen without data: `children` as a skeleton, or `error` with Retry. */
export function LoadingState({
  error,
  onRetry,
  maxWidth,
  children,
}: PropsWithChildren<LoadingStateProps>) {
  const { t } = useTranslation();
  useAnnouncement(error?.message);
  return (
    <ScreenContent maxWidth={maxWidth}>
      {error ? (
        <StateMessage
          icon={
            isConnectionFailure(error)
              ? 'cloud-off-outline'
              : 'alert-circle-outline'
          }
          title={t('common.loadFailed')}
          message={error.message}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <Skeleton>{children}</Skeleton>
      )}
    </ScreenContent>
  );
}
