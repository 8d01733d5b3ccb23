import {
  fetchConversations,
  fetchMessages,
  fetchStarterQuestions,
} from '../../api/services/conversations';
import { defineQuery } from '../queries/query';

export const conversationListQuery = defineQuery(
  'conversations',
  fetchConversations,
);

export const messageListQuery = defineQuery('messages', fetchMessages);

export const starterQuestionsQuery = defineQuery(
  'starterQuestions',
  fetchStarterQuestions,
);
