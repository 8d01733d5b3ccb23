import { useTranslation } from 'react-i18next';

import type { ActiveScope } from '../../hooks/useActiveScope';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSagaTask } from '../../hooks/useSagaTask';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { saveAuditExport } from '../../store/evidence/sagas';
import { useAppSelector } from '../../store/hooks';
import { sanitizeFileName } from '../../utils/files';
import { formatPeriod } from '../../utils/periods';
import { FileRow } from '../attachments/FileRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

export function AuditExportSection({ company, context }: ActiveScope) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isRunning, error } = useSagaTask(saveAuditExport);
  const period = formatPeriod(context, company.fiscalYearStartMonth);
  const fileName = t('evidence.auditExport.fileName', {
    company: sanitizeFileName(company.name),
    period,
  });
  useAnnouncement(error?.message);

  const getDescription = () => {
    if (isRunning) {
      return t('evidence.auditExport.preparing');
    }
    return isOffline
      ? t('evidence.auditExport.offline')
      : t('evidence.auditExport.description');
  };

  return (
    <Section title={t('evidence.auditExport.sectionTitle')}>
      <RowGroup>
        <FileRow
          icon="folder-zip-outline"
          name={t('evidence.auditExport.title', { period })}
          isBusy={isRunning}
          onPress={isOffline ? undefined : () => run(context, fileName)}
        >
          <Text variant="caption" color={error ? 'negative' : 'textSecondary'}>
            {error?.message ?? getDescription()}
          </Text>
        </FileRow>
      </RowGroup>
    </Section>
  );
}
