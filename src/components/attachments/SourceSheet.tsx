import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENT_MEGABYTES } from '../../api/services/attachments';
import type { FileSource } from '../../services/deviceServices';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface SourceSheetProps {
  isOpen: boolean;
  title: string;
  /** Says what the files are for. */
  message?: string;
  onClose: () => void;
  /** Called once the sheet has disappeared, because iOS would dismiss a picker along with it. */
  onSelect: (source: FileSource) => void;
}

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'files', icon: 'folder-outline' },
  { source: 'photos', icon: 'image-outline' },
  { source: 'camera', icon: 'camera-outline' },
];

export function SourceSheet(props: SourceSheetProps) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <SourceOptions {...props} />
    </Sheet>
  );
}

function SourceOptions({ message, onClose, onSelect }: SourceSheetProps) {
  const { t } = useTranslation();
  const selectedSource = useRef<FileSource | null>(null);
  const reportSelection = useEffectEvent(() => {
    if (selectedSource.current !== null) {
      onSelect(selectedSource.current);
    }
  });
  // A Sheet unmounts its children together with its modal.
  useEffect(() => () => reportSelection(), []);

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {message ? `${message} ` : ''}
        {t('attachments.sizeLimit', { limit: MAX_ATTACHMENT_MEGABYTES })}
      </Text>
      <RowGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`attachments.sources.${source}.title`)}
            subtitle={t(`attachments.sources.${source}.subtitle`)}
            leading={<IconTile icon={icon} />}
            onPress={() => {
              selectedSource.current = source;
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}
