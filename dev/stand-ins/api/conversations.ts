import type { Schemas } from '../../../src/api/types';
import type { ApiStandIn } from './apiStandIn';
import { SWITCHABLE_ERRORS } from './http';
import { GL_GROUPS } from './reconciliationFixtures';

type ChatMessage = Schemas['ChatMessage'];

interface ConversationRecord {
  userId: string;
  summary: Schemas['ConversationSummary'];
  messages: ChatMessage[];
}

const EMPTY_CONTENT = {
  outcome: null,
  headline: null,
  figures: [],
  chart: null,
  table: null,
  citations: [],
  suggestions: [],
  attachments: [],
  attachmentCitations: [],
} satisfies Partial<ChatMessage>;

const REVENUE_ANSWER = {
  text: 'Revenue was ₹5,00,000.00 in Dec 2026.',
  outcome: 'answered',
  headline: {
    label: 'Revenue · Dec 2026',
    value: '500000.00',
    unit: 'currency',
    isChange: false,
  },
  citations: [
    {
      glGroupId: GL_GROUPS.sales.id,
      glGroupName: GL_GROUPS.sales.name,
      fiscalYear: 2026,
      period: 9,
      startPeriod: { fiscalYear: 2026, period: 9 },
      periodLabel: 'Dec 2026',
      amount: '500000.00',
      partyId: null,
      partyName: null,
    },
  ],
  suggestions: ['Compare with last month'],
} satisfies Partial<ChatMessage>;

/** Every question gets `answer`, which a test can change. */
export function registerConversationRoutes(
  api: ApiStandIn,
  attachments: ReadonlyMap<string, Schemas['MessageAttachment']>,
) {
  const state = {
    records: new Map<string, ConversationRecord>(),
    answer: REVENUE_ANSWER as Partial<ChatMessage> & { text: string },
  };
  let conversationCount = 0;

  function getRecord(id: string | undefined, userId: string) {
    const record = state.records.get(id ?? '');
    if (record?.userId !== userId) {
      throw SWITCHABLE_ERRORS[404];
    }
    return record;
  }

  api.addRoute('GET', '/starter-questions', () => [
    { text: 'Why did Sales change this month?', topic: 'variance' as const },
    { text: 'What is waiting for me?', topic: 'close' as const },
  ]);

  api.addRoute('GET', '/conversations', ({ user, query }) =>
    [...state.records.values()]
      .filter(record => record.userId === user.id)
      .map(record => record.summary)
      .filter(summary => summary.companyId === query.companyId)
      .reverse(),
  );

  api.addRoute('POST', '/conversations', ({ user, body }) => {
    conversationCount += 1;
    const createdAt = new Date().toISOString();
    const summary = {
      id: `conversation-${conversationCount}`,
      companyId: body.companyId,
      title: 'New conversation',
      preview: '',
      createdAt,
      updatedAt: createdAt,
    };
    state.records.set(summary.id, { userId: user.id, summary, messages: [] });
    return summary;
  });

  api.addRoute(
    'DELETE',
    '/conversations/{conversation_id}',
    ({ user, pathParams }) => {
      const { summary } = getRecord(pathParams.conversation_id, user.id);
      state.records.delete(summary.id);
    },
  );

  api.addRoute(
    'GET',
    '/conversations/{conversation_id}/messages',
    ({ user, pathParams }) =>
      getRecord(pathParams.conversation_id, user.id).messages,
  );

  api.addRoute(
    'POST',
    '/conversations/{conversation_id}/messages',
    ({ user, pathParams, body }) => {
      const { summary, messages } = getRecord(
        pathParams.conversation_id,
        user.id,
      );
      const clientMessageId = body.clientMessageId ?? `${messages.length}`;
      const storedAnswer = messages.find(
        message => message.id === `answer-${clientMessageId}`,
      );
      if (storedAnswer) {
        return storedAnswer;
      }
      const fields = {
        ...EMPTY_CONTENT,
        clientMessageId,
        status: 'done' as const,
        createdAt: new Date().toISOString(),
      };
      const question: ChatMessage = {
        ...fields,
        id: `question-${clientMessageId}`,
        role: 'user',
        text: body.text,
        attachments: (body.attachmentIds ?? []).flatMap(
          id => attachments.get(id) ?? [],
        ),
      };
      const answer: ChatMessage = {
        ...fields,
        ...state.answer,
        id: `answer-${clientMessageId}`,
        role: 'assistant',
      };
      if (messages.length === 0) {
        summary.title = `About: ${body.text}`;
      }
      summary.preview = answer.text;
      messages.push(question, answer);
      return answer;
    },
  );

  return state;
}
