import { t } from 'i18next';
import { memo } from 'react';

import type { LedgerEntry } from '../../api/services/ledgerEntries';
import { formatDate } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { Amount } from '../common/Amount';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface EntryRowProps {
  entry: LedgerEntry;
  currency: string;
  /** The screen's title. A row does not lead with the same name. */
  screenTitle: string;
  groupName: string;
}

export const EntryRow = memo(function Row({
  entry,
  currency,
  screenTitle,
  groupName,
}: EntryRowProps) {
  const accountName =
    entry.accountName === groupName ? null : entry.accountName;
  const descriptions = new Set(
    [entry.partyName, entry.narration, accountName].filter(
      text => text && text !== screenTitle,
    ),
  );
  const [title, ...details] = descriptions;
  const reference =
    entry.reference && t('ledger.reference', { reference: entry.reference });
  return (
    <ListRow
      title={title ?? screenTitle}
      subtitle={joinDetails(entry.voucher, ...details, reference)}
      trailing={
        <>
          <Amount value={entry.amount} currency={currency} />
          <Text variant="caption" color="textSecondary">
            {formatDate(entry.entryDate)}
          </Text>
        </>
      }
    />
  );
});
