import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import type { Evidence } from '../../api/services/attachments';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { UploadRow } from '../attachments/UploadRow';
import { EmptySection } from '../common/EmptySection';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import type { DetailSectionProps } from '../reconciliations/types';
import { AddEvidenceSheet } from './AddEvidenceSheet';
import { EvidenceRow } from './EvidenceRow';
import { RemoveEvidenceSheet } from './RemoveEvidenceSheet';
import { useEvidenceUploads } from './useEvidenceUploads';

interface EvidenceSectionProps extends DetailSectionProps {
  /** Called with the section's offset when an upload starts, which may be below the fold. */
  onScrollRequest: (offset: number) => void;
}

export function EvidenceSection({
  onScrollRequest,
  ...props
}: EvidenceSectionProps) {
  const { t } = useTranslation();
  const { reconciliation } = props;
  const isOffline = useAppSelector(selectIsOffline);
  const { uploads, retryUpload, removeUpload } =
    useEvidenceUploads(reconciliation);
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | null>(null);
  const [selectedEvidence, setSelectedEvidence] = useState<Evidence>();
  const previousUploadCount = useRef(uploads.length);
  const isEditable = reconciliation.allowedActions.includes('edit');
  const closeSheet = () => setOpenSheet(null);

  const revealNewUpload = ({ nativeEvent }: LayoutChangeEvent) => {
    if (uploads.length > previousUploadCount.current) {
      onScrollRequest(nativeEvent.layout.y);
    }
    previousUploadCount.current = uploads.length;
  };

  const addAction = {
    label: t('evidence.add'),
    accessibilityLabel: t('evidence.addLabel'),
    isDisabled: isOffline,
    onPress: () => setOpenSheet('add'),
  };

  return (
    <View onLayout={revealNewUpload}>
      <Section
        title={t('evidence.title')}
        action={isEditable ? addAction : undefined}
      >
        {reconciliation.attachments.length + uploads.length === 0 ? (
          <EmptySection
            icon="paperclip"
            message={t(
              isEditable ? 'evidence.emptyForMaker' : 'evidence.empty',
            )}
          />
        ) : (
          <RowGroup>
            {reconciliation.attachments.map(evidence => (
              <EvidenceRow
                key={evidence.id}
                evidence={evidence}
                reconciliation={reconciliation}
                onRemove={() => {
                  setSelectedEvidence(evidence);
                  setOpenSheet('remove');
                }}
              />
            ))}
            {uploads.map(upload => (
              <UploadRow
                key={upload.id}
                upload={upload}
                onRetry={retryUpload}
                onRemove={removeUpload}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <AddEvidenceSheet
        {...props}
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
      />
      {selectedEvidence && (
        <RemoveEvidenceSheet
          {...props}
          evidence={selectedEvidence}
          isOpen={openSheet === 'remove'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
