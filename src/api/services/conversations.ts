import { ASSISTANT_TIMEOUT_MS, type ApiClient } from '../client';
import type { Schemas } from '../types';

export type Conversation = Schemas['ConversationSummary'];
export type ChatMessage = Schemas['ChatMessage'];
export type MessageAttachment = Schemas['MessageAttachment'];
export type StarterQuestion = Schemas['StarterQuestion'];

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ATTACHMENT_COUNT = 5;

export function fetchConversations(
  api: ApiClient,
  companyId: string,
): Promise<Conversation[]> {
  return api.request({ url: '/conversations', params: { companyId } });
}

export function postConversation(
  api: ApiClient,
  companyId: string,
): Promise<Conversation> {
  return api.request({
    method: 'POST',
    url: '/conversations',
    data: { companyId },
  });
}

export function deleteConversation(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/conversations/${id}` });
}

export function fetchMessages(
  api: ApiClient,
  conversationId: string,
): Promise<ChatMessage[]> {
  return api.request({ url: `/conversations/${conversationId}/messages` });
}

/** Returns the answer. */
export function postQuestion(
  api: ApiClient,
  conversationId: string,
  data: Schemas['MessageRequest'],
): Promise<ChatMessage> {
  return api.request({
    method: 'POST',
    url: `/conversations/${conversationId}/messages`,
    data,
    timeout: ASSISTANT_TIMEOUT_MS,
  });
}

export function fetchStarterQuestions(
  api: ApiClient,
  params: Schemas['FiscalPeriod'] & { companyId: string },
): Promise<StarterQuestion[]> {
  return api.request({ url: '/starter-questions', params });
}
