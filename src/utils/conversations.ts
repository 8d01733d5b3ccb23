import Big from 'big.js';
import { format, isThisYear, isToday, isYesterday } from 'date-fns';
import { t } from 'i18next';

import type { ChatMessage } from '../api/services/conversations';
import type { Schemas } from '../api/types';
import { formatMoney, groupDigits, MINUS_SIGN } from './money';

type Question = Pick<
  ChatMessage,
  'clientMessageId' | 'text' | 'attachments' | 'createdAt'
>;

/** A company has one draft for its next conversation, and each conversation has its own. */
export function getDraftKey(
  conversationId: string | null,
  companyId: string,
): string {
  return `question/${conversationId ?? `new/${companyId}`}`;
}

export function buildQuestionMessage(
  { clientMessageId, text, attachments, createdAt }: Question,
  status: ChatMessage['status'],
): ChatMessage {
  return {
    id: clientMessageId,
    clientMessageId,
    role: 'user',
    status,
    createdAt,
    text,
    attachments,
    outcome: null,
    headline: null,
    figures: [],
    chart: null,
    table: null,
    citations: [],
    attachmentCitations: [],
    suggestions: [],
  };
}

/** Appends the unanswered questions to the server's messages. Each question appears once. */
export function mergeMessages(
  storedMessages: ChatMessage[],
  questions: Question[],
  isSending: (clientMessageId: string) => boolean,
): ChatMessage[] {
  // The server can have answered a send whose response never arrived.
  const unanswered = questions.filter(
    ({ clientMessageId }) =>
      !storedMessages.some(
        message =>
          message.role === 'assistant' &&
          message.clientMessageId === clientMessageId,
      ),
  );
  const unansweredIds = unanswered.map(question => question.clientMessageId);
  return [
    ...storedMessages.filter(
      message => !unansweredIds.includes(message.clientMessageId),
    ),
    ...unanswered.map(question =>
      buildQuestionMessage(
        question,
        isSending(question.clientMessageId) ? 'sending' : 'failed',
      ),
    ),
  ].sort(
    (left, right) =>
      Number(left.status === 'sending') - Number(right.status === 'sending'),
  );
}

/** Keeps the decimal places that the server rounded a non-monetary `value` to. */
export function formatFigure(
  { value, unit }: Pick<Schemas['Figure'], 'value' | 'unit'>,
  currency: string,
  isSigned = false,
): string {
  if (unit === 'currency') {
    return formatMoney(value, currency, { isSigned });
  }
  const positivePrefix = isSigned && Big(value).gt(0) ? '+' : '';
  const prefix = Big(value).lt(0) ? MINUS_SIGN : positivePrefix;
  const digits = value
    .replace('-', '')
    .replace(/^\d+/, whole => groupDigits(whole, currency));
  return t(`assistant.units.${unit}`, { value: prefix + digits });
}

export function formatDay(date: Date): string {
  if (isToday(date)) {
    return t('assistant.today');
  }
  if (isYesterday(date)) {
    return t('assistant.yesterday');
  }
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}
