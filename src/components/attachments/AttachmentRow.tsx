import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../api/services/attachments';
import { useSagaTask } from '../../hooks/useSagaTask';
import { openAttachment } from '../../store/downloads/sagas';
import { formatByteCount } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FileRow } from './FileRow';

interface AttachmentRowProps {
  attachment: Attachment;
  /** Follows the file's size. */
  detail?: string;
  onRemove?: () => void;
}

export function getFileIcon(mime: string): IconName {
  if (mime === 'application/pdf') {
    return 'file-pdf-box';
  }
  return mime.startsWith('image/') ? 'image-outline' : 'file-table-outline';
}

/** A stored file, which opens in the device's viewer. `children` go below its size. */
export function AttachmentRow({
  attachment,
  detail,
  onRemove,
  children,
}: PropsWithChildren<AttachmentRowProps>) {
  const { t } = useTranslation();
  const { run, isRunning } = useSagaTask(openAttachment);
  const { fileName, mime, sizeBytes } = attachment;
  return (
    <FileRow
      icon={getFileIcon(mime)}
      name={fileName}
      isBusy={isRunning}
      onPress={() => run(attachment)}
      actions={
        onRemove && (
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('attachments.removeLabel', { name: fileName })}
            onPress={onRemove}
          />
        )
      }
    >
      <Text variant="caption" color="textSecondary">
        {joinDetails(formatByteCount(sizeBytes), detail)}
      </Text>
      {children}
    </FileRow>
  );
}
