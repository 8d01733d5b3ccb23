import { useNavigation } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveScope, type ActiveScope } from '../../hooks/useActiveScope';
import { useQuery } from '../../hooks/useQuery';
import type { DetailProps, MainTabParamList } from '../../navigation/types';
import { conversationListQuery } from '../../store/assistant/queries';
import { formatPeriod } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { DetailHeader } from '../common/DetailHeader';
import { IconButton } from '../common/IconButton';
import { LoadingState } from '../common/LoadingState';
import { SkeletonBlock } from '../common/Skeleton';
import { DeletionSheet } from './DeletionSheet';
import { QuestionComposer } from './QuestionComposer';
import { ThreadHistory } from './ThreadHistory';
import { StarterQuestions } from './StarterQuestions';
import { useThread } from './useThread';

/** `id` is a conversation's id, or the id of a thread from useOpenNewThread. */
export function ConversationDetail({ id, onBack }: DetailProps) {
  const scope = useActiveScope();
  return scope && <ThreadPane threadId={id} onBack={onBack} {...scope} />;
}

interface ThreadPaneProps extends ActiveScope {
  threadId: string;
  onBack: DetailProps['onBack'];
}

function ThreadPane({ threadId, onBack, company, context }: ThreadPaneProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<BottomTabNavigationProp<MainTabParamList, 'Assistant'>>();
  const thread = useThread(threadId, context);
  const { conversationId, messages } = thread;
  const { data: conversations } = useQuery(conversationListQuery(company.id));
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const title =
    conversations?.find(conversation => conversation.id === conversationId)
      ?.title ??
    t(
      messages?.some(message => message.role === 'assistant') === false
        ? 'assistant.newConversation'
        : 'assistant.conversation',
    );

  return (
    <>
      <DetailHeader
        title={title}
        subtitle={joinDetails(
          company.name,
          formatPeriod(context, company.fiscalYearStartMonth),
        )}
        onBack={onBack}
        action={
          conversationId !== null && (
            <IconButton
              icon="trash-can-outline"
              label={t('assistant.deletion.action')}
              onPress={() => setIsDeletionOpen(true)}
            />
          )
        }
      />
      <View style={styles.body}>
        {messages === undefined ? (
          <LoadingState error={thread.error} onRetry={thread.refresh}>
            <ThreadSkeleton />
          </LoadingState>
        ) : messages.length === 0 ? (
          <StarterQuestions
            threadId={threadId}
            company={company}
            context={context}
            onSelect={thread.sendQuestion}
          />
        ) : (
          <ThreadHistory
            thread={thread}
            messages={messages}
            company={company}
          />
        )}
      </View>
      <QuestionComposer
        draftKey={thread.draftKey}
        companyId={company.id}
        isBusy={thread.isSending || messages === undefined}
        onSend={thread.sendQuestion}
      />
      {conversationId !== null && (
        <DeletionSheet
          isOpen={isDeletionOpen}
          conversation={{ id: conversationId, companyId: company.id, title }}
          onClose={() => setIsDeletionOpen(false)}
          onDeleted={
            onBack ?? (() => navigation.setParams({ selection: undefined }))
          }
        />
      )}
    </>
  );
}

function ThreadSkeleton() {
  return (
    <>
      <View style={styles.question}>
        <SkeletonBlock width="60%" height={44} />
      </View>
      <SkeletonBlock width="90%" height={180} />
      <View style={styles.question}>
        <SkeletonBlock width="45%" height={44} />
      </View>
      <SkeletonBlock width="90%" height={120} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  question: { alignItems: 'flex-end' },
});
