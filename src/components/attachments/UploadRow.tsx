import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiFailure } from '../../api/errors';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Upload } from '../../store/uploads/slice';
import { formatByteCount } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { AttachmentRow } from './AttachmentRow';
import { FileRow } from './FileRow';

interface UploadRowProps {
  upload: Upload;
  onRetry: (upload: Upload) => void;
  onRemove: (upload: Upload) => void;
}

// Sending the same file again cannot succeed after these.
const PERMANENT_FAILURE_CODES = [
  'too_large',
  'unsupported_file_type',
  'empty_file',
];

export function UploadRow(props: UploadRowProps) {
  const { upload, onRemove } = props;
  const { state } = upload;
  switch (state.status) {
    case 'uploading':
      return <RunningUploadRow {...props} progress={state.progress} />;
    case 'failed':
      return <FailedUploadRow {...props} error={state.error} />;
    case 'done':
      return (
        <AttachmentRow
          attachment={state.attachment}
          onRemove={() => onRemove(upload)}
        />
      );
  }
}

function RunningUploadRow({
  upload,
  progress,
  onRemove,
}: UploadRowProps & { progress: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, sizeBytes } = upload.file;
  const percent = Math.min(Math.floor(progress * 100), 100);
  return (
    <FileRow
      icon="tray-arrow-up"
      name={name}
      actions={
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('attachments.cancelLabel', { name })}
          onPress={() => onRemove(upload)}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          formatByteCount(sizeBytes),
          t('attachments.uploading', { percent }),
        )}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={t('attachments.uploadingLabel', { name })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
    </FileRow>
  );
}

function FailedUploadRow({
  upload,
  error,
  onRetry,
  onRemove,
}: UploadRowProps & { error: ApiFailure }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { name } = upload.file;
  useAnnouncement(joinDetails(name, error.message));
  return (
    <FileRow
      icon="file-alert-outline"
      name={name}
      actions={
        <>
          {!PERMANENT_FAILURE_CODES.includes(error.code) && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('attachments.retryLabel', { name })}
              isDisabled={isOffline}
              onPress={() => onRetry(upload)}
            />
          )}
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('attachments.removeLabel', { name })}
            onPress={() => onRemove(upload)}
          />
        </>
      }
    >
      <Text role="alert" variant="caption" color="negative">
        {error.message}
      </Text>
    </FileRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: spacing.xs,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  progress: { height: '100%', backgroundColor: colors.primary },
}));
