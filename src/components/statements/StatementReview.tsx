import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Direction, StatementProposal } from '../../api/services/matching';
import { spacing } from '../../constants/theme';
import { useSagaTask } from '../../hooks/useSagaTask';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { applyStatement } from '../../store/evidence/sagas';
import { useAppSelector } from '../../store/hooks';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import type { RefreshProps } from '../common/GroupedList';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SkeletonRows } from '../common/Skeleton';
import { BalanceCardSkeleton } from '../reconciliations/BalanceCard';
import type { DetailSectionProps } from '../reconciliations/types';
import { ProposalCard } from './ProposalCard';
import { ProposalList } from './ProposalList';
import { useStatementProposal } from './useStatementProposal';

interface StatementReviewProps extends DetailSectionProps, RefreshProps {
  attachmentId: string;
  onApplied: () => void;
}

/** Shows what applying a statement would do, and applies it for a maker. */
export function StatementReview({
  reconciliation,
  currency,
  attachmentId,
  onApplied,
  onRefresh,
  isRefreshing,
}: StatementReviewProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const applied = reconciliation.appliedStatements.find(
    statement => statement.attachmentId === attachmentId,
  );
  const [direction, setDirection] = useState<Direction | undefined>(
    applied?.direction,
  );
  const { loaded, isCurrent, error, reload } = useStatementProposal(
    reconciliation,
    { attachmentId, direction },
  );
  const application = useSagaTask(applyStatement);

  if (loaded === null) {
    return (
      <LoadingState error={error} onRetry={reload}>
        <BalanceCardSkeleton />
        <SkeletonRows rowCount={4} />
      </LoadingState>
    );
  }

  const { proposal, version } = loaded;
  const attachment = reconciliation.attachments.find(
    ({ id }) => id === attachmentId,
  );
  const isEditable = reconciliation.allowedActions.includes('edit');
  const isApplied =
    applied?.direction === proposal.direction && !applied.isOutdated;

  const apply = async () => {
    if (await application.run({ id: reconciliation.id, version }, proposal)) {
      onApplied();
    }
  };

  const getHint = () => {
    if (isOffline) {
      return t('common.offlineReadOnly');
    }
    if (!proposal.canApply) {
      return t('statement.blocked');
    }
    return proposal.scopeKind === 'group'
      ? t('statement.groupHint')
      : t('statement.partialHint', { name: proposal.scopeName });
  };

  const header = (
    <View style={styles.header}>
      <ProposalNotices proposal={proposal} />
      <ProposalCard
        proposal={proposal}
        currency={currency}
        isApplied={isApplied}
        onDirectionChange={isEditable && !isOffline ? setDirection : undefined}
      />
      {attachment && (
        <RowGroup>
          <AttachmentRow attachment={attachment} />
        </RowGroup>
      )}
    </View>
  );

  return (
    <>
      <ProposalList
        proposal={proposal}
        currency={currency}
        header={header}
        isRefreshing={isRefreshing}
        onRefresh={() => {
          onRefresh();
          reload();
        }}
      />
      {isEditable ? (
        <ActionBar hint={getHint()} error={application.error?.message}>
          <Button
            label={t(isApplied ? 'statement.applyAgain' : 'statement.apply')}
            variant={isApplied ? 'secondary' : 'primary'}
            isBusy={application.isRunning || !isCurrent}
            isDisabled={isOffline || !proposal.canApply}
            onPress={apply}
          />
        </ActionBar>
      ) : (
        application.error && <ActionBar error={application.error.message} />
      )}
    </>
  );
}

function ProposalNotices({ proposal }: { proposal: StatementProposal }) {
  const { t } = useTranslation();
  return (
    <>
      {proposal.flags.map(({ code, message, isBlocking }) => (
        <Notice
          key={code}
          tone={isBlocking ? 'negative' : 'warning'}
          message={message}
        />
      ))}
      {proposal.scopeKind !== 'group' && (
        <Notice
          tone="info"
          message={t('statement.partialScope', { name: proposal.scopeName })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
