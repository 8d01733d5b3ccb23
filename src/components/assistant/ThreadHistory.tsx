import { useMemo, useRef, type ComponentProps } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  disableMaintenanceNotice,
  GiftedChat,
  type DayProps,
  type IMessage,
} from 'react-native-gifted-chat';
import { useReducedMotion } from 'react-native-reanimated';

import type { Company } from '../../api/services/companies';
import type { ChatMessage } from '../../api/services/conversations';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatDay } from '../../utils/conversations';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';
import { FailureLine, ProgressBubble } from './QuestionStatus';
import type { Thread } from './useThread';

disableMaintenanceNotice();

interface ThreadItem extends IMessage {
  message: ChatMessage;
}

type ListRef = NonNullable<
  ComponentProps<typeof GiftedChat<ThreadItem>>['messagesContainerRef']
>;

interface ThreadHistoryProps {
  thread: Thread;
  /** Oldest first. */
  messages: ChatMessage[];
  company: Company;
}

export function ThreadHistory({
  thread,
  messages,
  company,
}: ThreadHistoryProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<ListRef['current']>(null);
  const listHeightRef = useRef(0);
  const revealedMessageRef = useRef<string>(undefined);
  const items = useMemo(
    () => messages.map(buildThreadItem).reverse(),
    [messages],
  );
  const canSend = !isOffline && !thread.isSending;

  // The list is inverted, so offset 0 would show the end of a long answer instead of its headline.
  const revealLatestMessage = (key: string, event: LayoutChangeEvent) => {
    if (revealedMessageRef.current !== key && listHeightRef.current > 0) {
      revealedMessageRef.current = key;
      const { height } = event.nativeEvent.layout;
      listRef.current?.scrollToOffset({
        offset: Math.max(height + spacing.sm - listHeightRef.current, 0),
        animated: !isMotionReduced,
      });
    }
  };

  const renderQuestion = (message: ChatMessage) => {
    const { status, text, attachments, clientMessageId } = message;
    return (
      <>
        <QuestionBubble message={message} />
        {status === 'sending' && (
          <ProgressBubble attachmentCount={attachments.length} />
        )}
        {status === 'failed' && (
          <FailureLine
            reason={thread.sendAttempts[clientMessageId]?.errorMessage}
            canRetry={canSend}
            onRetry={() =>
              thread.sendQuestion(text, attachments, clientMessageId)
            }
            onEdit={() => thread.editQuestion(message)}
          />
        )}
      </>
    );
  };

  const renderAnswer = (message: ChatMessage, isLatest: boolean) => (
    <>
      <AnswerCard answer={message} company={company} isLatest={isLatest} />
      {isLatest && canSend && message.suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {message.suggestions.map(text => (
            <Chip
              key={text}
              label={text}
              onPress={() => thread.sendQuestion(text)}
            />
          ))}
        </View>
      )}
    </>
  );

  const renderItem = ({ _id, message }: ThreadItem) => {
    const isLatest = message === messages.at(-1);
    return (
      <View
        style={styles.item}
        onLayout={event => isLatest && revealLatestMessage(String(_id), event)}
      >
        {message.role === 'user'
          ? renderQuestion(message)
          : renderAnswer(message, isLatest)}
      </View>
    );
  };

  return (
    <GiftedChat<ThreadItem>
      messages={items}
      messagesContainerRef={listRef as ListRef}
      renderMessage={({ currentMessage }) => renderItem(currentMessage)}
      renderDay={renderDay}
      isDayAnimationEnabled={false}
      listProps={{
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
        keyboardDismissMode: 'on-drag',
        onLayout: ({ nativeEvent }) => {
          listHeightRef.current = nativeEvent.layout.height;
        },
      }}
      // QuestionComposer is below the list and avoids the keyboard itself, so that typing renders no message.
      renderInputToolbar={() => null}
      keyboardAvoidingViewProps={{ enabled: false }}
      disableKeyboardProvider
    />
  );
}

function buildThreadItem(message: ChatMessage): ThreadItem {
  return {
    // Unlike message.id, this key stays the same when the server stores the question.
    _id: `${message.role}/${message.clientMessageId}`,
    text: message.text,
    createdAt: new Date(message.createdAt),
    user: { _id: message.role },
    message,
  };
}

function renderDay({ createdAt }: DayProps) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.day}
    >
      {formatDay(new Date(createdAt))}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  item: { gap: spacing.md, paddingVertical: spacing.md / 2 },
  day: { paddingVertical: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
