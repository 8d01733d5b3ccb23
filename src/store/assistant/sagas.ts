import { t } from 'i18next';
import { put, takeEvery } from 'redux-saga/effects';

import { describeFailure } from '../../api/errors';
import {
  postConversation,
  deleteConversation,
  postQuestion,
  type ChatMessage,
} from '../../api/services/conversations';
import { buildQuestionMessage, getDraftKey } from '../../utils/conversations';
import { selectDraft } from '../drafts/selectors';
import { draftChanged, draftCleared } from '../drafts/slice';
import { callApi, selectState, showToast, type Saga } from '../effects';
import { cacheEntriesRemoved } from '../queries/cacheSlice';
import { loadQuery, storeQueryData } from '../queries/sagas';
import { selectQueryData } from '../queries/selectors';
import {
  questionRemoved,
  questionStored,
  type OutboxQuestion,
} from './outboxSlice';
import { conversationListQuery, messageListQuery } from './queries';
import { selectOutboxQuestions, selectSendAttempts } from './selectors';
import {
  conversationCreated,
  sendFailed,
  sendRequested,
  sendStarted,
  sendSucceeded,
} from './slice';

/** Creates the conversation of a new thread, and moves the thread's questions and draft to it. */
function* startConversation(threadId: string, companyId: string): Saga<string> {
  const { id } = yield* callApi(postConversation, companyId);
  yield* storeQueryData(messageListQuery(id), []);
  for (const question of yield* selectState(selectOutboxQuestions)) {
    if (
      question.conversationId === null &&
      question.context.companyId === companyId
    ) {
      yield put(questionStored({ ...question, conversationId: id }));
    }
  }
  const newDraftKey = getDraftKey(null, companyId);
  const draft = yield* selectState(state => selectDraft(state, newDraftKey));
  if (draft) {
    yield put(draftChanged({ key: getDraftKey(id, companyId), text: draft }));
    yield put(draftCleared(newDraftKey));
  }
  yield put(conversationCreated({ threadId, conversationId: id }));
  return id;
}

function* storeAnswer(
  conversationId: string,
  question: OutboxQuestion,
  answer: ChatMessage,
): Saga {
  const query = messageListQuery(conversationId);
  const messages = yield* selectState(state => selectQueryData(state, query));
  if (messages === undefined) {
    yield* loadQuery(query);
    return;
  }
  yield* storeQueryData(query, [
    ...messages.filter(
      message => message.clientMessageId !== question.clientMessageId,
    ),
    buildQuestionMessage(question, 'done'),
    answer,
  ]);
}

function* sendQuestion({
  payload: { threadId, question },
}: ReturnType<typeof sendRequested>): Saga {
  const { clientMessageId, context, text, attachments } = question;
  const attempts = yield* selectState(selectSendAttempts);
  if (attempts[clientMessageId]?.isRunning) {
    return;
  }
  yield put(sendStarted(clientMessageId));
  yield put(questionStored(question));
  try {
    const conversationId =
      question.conversationId ??
      (yield* startConversation(threadId, context.companyId));
    const answer = yield* callApi(postQuestion, conversationId, {
      clientMessageId,
      text,
      attachmentIds: attachments.map(attachment => attachment.id),
      fiscalYear: context.fiscalYear,
      period: context.period,
    });
    yield* storeAnswer(conversationId, question, answer);
    yield put(questionRemoved(clientMessageId));
    yield put(sendSucceeded(clientMessageId));
  } catch (error) {
    const errorMessage = describeFailure(error).message;
    yield put(sendFailed({ clientMessageId, errorMessage }));
  }
  yield* loadQuery(conversationListQuery(context.companyId));
}

/** Deletes the conversation, and everything of it that the device stores. */
export function* removeConversation(id: string, companyId: string): Saga {
  try {
    yield* callApi(deleteConversation, id);
  } catch (error) {
    // 404: another device has deleted it already.
    if (describeFailure(error).status !== 404) {
      throw error;
    }
  }
  const listQuery = conversationListQuery(companyId);
  const conversations = yield* selectState(state =>
    selectQueryData(state, listQuery),
  );
  if (conversations !== undefined) {
    yield* storeQueryData(
      listQuery,
      conversations.filter(conversation => conversation.id !== id),
    );
  }
  for (const question of yield* selectState(selectOutboxQuestions)) {
    if (question.conversationId === id) {
      yield put(questionRemoved(question.clientMessageId));
    }
  }
  yield put(draftCleared(getDraftKey(id, companyId)));
  yield put(cacheEntriesRemoved([messageListQuery(id).key]));
  yield* showToast('success', t('assistant.deletion.done'));
}

export function* watchQuestions(): Saga {
  yield takeEvery(sendRequested.match, sendQuestion);
}
