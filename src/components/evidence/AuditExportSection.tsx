import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { useSagaTask } from '../../hooks/useSagaTask';
import { useTheme } from '../../hooks/useTheme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { saveAuditExport } from '../../store/evidence/sagas';
import { useAppSelector } from '../../store/hooks';
import { sanitizeFileName } from '../../utils/files';
import { formatPeriod } from '../../utils/periods';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function AuditExportSection({ company, context }: ActiveScope) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isRunning, error } = useSagaTask(saveAuditExport);
  const period = formatPeriod(context, company.fiscalYearStartMonth);
  const fileName = t('evidence.auditExport.fileName', {
    company: sanitizeFileName(company.name),
    period,
  });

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
      <View style={styles.content}>
        <RowGroup>
          <ListRow
            title={t('evidence.auditExport.title', { period })}
            subtitle={getDescription()}
            leading={<IconTile icon="folder-zip-outline" />}
            trailing={isRunning && <ActivityIndicator color={colors.primary} />}
            onPress={isOffline ? undefined : () => run(context, fileName)}
          />
        </RowGroup>
        {error && <Notice tone="negative" message={error.message} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
