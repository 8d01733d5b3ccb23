import { useTranslation } from 'react-i18next';

import type { Company } from '../../api/services/companies';
import type { ChatMessage } from '../../api/services/conversations';
import type { Schemas } from '../../api/types';
import { useSagaTask } from '../../hooks/useSagaTask';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { openAttachment } from '../../store/downloads/sagas';
import { formatMoney } from '../../utils/money';
import { formatPeriod } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { FigureTable, type FigureRow } from './FigureTable';

interface AnswerSourcesProps {
  answer: ChatMessage;
  company: Company;
}

const INITIAL_CITATION_COUNT = 3;

/** Each row opens the cited ledger entries or attachment. */
export function AnswerSources({
  answer: { citations, attachmentCitations },
  company: { currency, fiscalYearStartMonth },
}: AnswerSourcesProps) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { run: openFile } = useSagaTask(openAttachment);
  const hasSeveralParties =
    new Set(citations.map(citation => citation.partyName)).size > 1;

  const buildLedgerRow = (citation: Schemas['Citation']): FigureRow => ({
    label: joinDetails(citation.glGroupName, citation.periodLabel),
    detail: hasSeveralParties ? citation.partyName : null,
    value: formatMoney(citation.amount, currency),
    onPress: () =>
      navigation.navigate('LedgerEntries', {
        glGroupId: citation.glGroupId,
        firstMonth: formatPeriod(
          citation.startPeriod,
          fiscalYearStartMonth,
          'iso',
        ),
        lastMonth: formatPeriod(citation, fiscalYearStartMonth, 'iso'),
        ...(citation.partyId !== null && {
          title: citation.partyName ?? undefined,
          filter: { partyId: citation.partyId },
        }),
      }),
  });

  const buildFileRow = ({
    attachmentId: id,
    fileName,
    mime,
    page,
    sheet,
    amount,
  }: Schemas['AttachmentCitation']): FigureRow => ({
    label: joinDetails(
      fileName,
      page === null ? sheet : t('assistant.page', { page }),
    ),
    value: amount === null ? null : formatMoney(amount, currency),
    onPress: () => openFile({ id, fileName, mime }),
  });

  const ledgerRows = citations.map(buildLedgerRow);
  const fileRows = attachmentCitations.map(buildFileRow);
  // The files stay visible while a long list of ledgers is collapsed.
  const rows =
    ledgerRows.length > INITIAL_CITATION_COUNT
      ? [...fileRows, ...ledgerRows]
      : [...ledgerRows, ...fileRows];
  return (
    rows.length > 0 && (
      <FigureTable
        title={t('assistant.sources')}
        rows={rows}
        initialRowCount={INITIAL_CITATION_COUNT + fileRows.length}
      />
    )
  );
}
