import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { useStore } from 'react-redux';

import type {
  ChatMessage,
  MessageAttachment,
} from '../../api/services/conversations';
import { useQuery } from '../../hooks/useQuery';
import { questionRemoved } from '../../store/assistant/outboxSlice';
import { messageListQuery } from '../../store/assistant/queries';
import {
  selectConversationId,
  selectOutboxQuestions,
  selectSendAttempts,
} from '../../store/assistant/selectors';
import { sendRequested } from '../../store/assistant/slice';
import type { ActiveContext } from '../../store/context/slice';
import { selectDraft } from '../../store/drafts/selectors';
import { draftChanged } from '../../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { getDraftKey, mergeMessages } from '../../utils/conversations';

export type Thread = ReturnType<typeof useThread>;

/** The messages of a thread, oldest first, and the actions on them. */
export function useThread(threadId: string, context: ActiveContext) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const conversationId = useAppSelector(state =>
    selectConversationId(state, threadId),
  );
  const outbox = useAppSelector(selectOutboxQuestions);
  const sendAttempts = useAppSelector(selectSendAttempts);
  const { data, error, refresh } = useQuery(
    conversationId === null ? null : messageListQuery(conversationId),
  );
  const { companyId } = context;
  const draftKey = getDraftKey(conversationId, companyId);

  const messages = useMemo(() => {
    if (conversationId !== null && data === undefined) {
      return undefined;
    }
    const questions = outbox.filter(
      question =>
        question.conversationId === conversationId &&
        question.context.companyId === companyId,
    );
    return mergeMessages(data ?? [], questions, id =>
      Boolean(sendAttempts[id]?.isRunning),
    );
  }, [companyId, conversationId, data, outbox, sendAttempts]);

  const sendQuestion = useCallback(
    (
      text: string,
      attachments: MessageAttachment[] = [],
      clientMessageId = nanoid(),
    ) => {
      const createdAt = new Date().toISOString();
      const question = outbox.find(
        candidate => candidate.clientMessageId === clientMessageId,
      ) ?? {
        clientMessageId,
        conversationId,
        context,
        text,
        attachments,
        createdAt,
      };
      dispatch(sendRequested({ threadId, question }));
    },
    [context, conversationId, dispatch, outbox, threadId],
  );

  /** Moves a failed question's text back to the input, before any text that is already there. */
  const editQuestion = ({ clientMessageId, text }: ChatMessage) => {
    // Read on demand: subscribing to the draft would render the thread on every keystroke.
    const draft = selectDraft(store.getState(), draftKey) ?? '';
    dispatch(draftChanged({ key: draftKey, text: `${text} ${draft}`.trim() }));
    dispatch(questionRemoved(clientMessageId));
  };

  return {
    conversationId,
    draftKey,
    messages,
    error,
    refresh,
    sendAttempts,
    isSending: messages?.at(-1)?.status === 'sending',
    sendQuestion,
    editQuestion,
  };
}
