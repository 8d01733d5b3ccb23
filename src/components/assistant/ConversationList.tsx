import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { useQuery } from '../../hooks/useQuery';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { conversationListQuery } from '../../store/assistant/queries';
import {
  selectConversationId,
  selectOutboxQuestions,
} from '../../store/assistant/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatDay } from '../../utils/conversations';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { PullToRefresh } from '../common/PullToRefresh';
import { RowGroupItem } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SkeletonBlock, SkeletonCard, SkeletonRows } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';
import { Text } from '../common/Text';
import { AskCard } from './AskCard';
import { useOpenNewThread } from './useOpenNewThread';

interface ConversationListProps {
  companyId: string;
  selectedThreadId: string | undefined;
}

export function ConversationList({
  companyId,
  selectedThreadId,
}: ConversationListProps) {
  const { t } = useTranslation();
  const openThread = useOpenDetail('Assistant');
  const openNewThread = useOpenNewThread();
  const outbox = useAppSelector(selectOutboxQuestions);
  const selectedId = useAppSelector(
    state => selectedThreadId && selectConversationId(state, selectedThreadId),
  );
  const { data, error, isRefreshing, refresh } = useQuery(
    conversationListQuery(companyId),
  );

  if (data === undefined) {
    return (
      <LoadingState error={error} onRetry={refresh}>
        <SkeletonCard height={72} />
        <SkeletonBlock width={112} />
        <SkeletonRows rowCount={5} />
      </LoadingState>
    );
  }

  // A conversation is empty when its first question never reached the server.
  const conversations = data.filter(
    ({ id, preview }) =>
      preview !== '' || outbox.some(question => question.conversationId === id),
  );
  return (
    <FlatList
      data={conversations}
      keyExtractor={conversation => conversation.id}
      contentContainerStyle={styles.content}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />
      }
      ListHeaderComponent={
        conversations.length > 0 ? (
          <>
            <AskCard subtitle={t('assistant.shortcut.subtitle')} />
            <SectionHeader title={t('assistant.conversations')} />
          </>
        ) : null
      }
      ListEmptyComponent={
        <StateMessage
          icon="message-text-outline"
          title={t('assistant.empty.title')}
          message={t('assistant.empty.message')}
          action={{
            label: t('assistant.empty.action'),
            onPress: () => openNewThread(),
          }}
        />
      }
      renderItem={({ item, index }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={index === conversations.length - 1}
        >
          <ListRow
            title={item.title}
            subtitle={item.preview || t('assistant.notAnswered')}
            trailing={
              <Text variant="caption" color="textSecondary">
                {formatDay(new Date(item.updatedAt))}
              </Text>
            }
            isSelected={item.id === selectedId}
            onPress={() => openThread(item.id)}
          />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.lg,
  },
});
