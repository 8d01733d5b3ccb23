import { useTranslation } from 'react-i18next';

import type { ComparisonMode } from '../../api/services/variances';
import { useQuery } from '../../hooks/useQuery';
import { starterQuestionsQuery } from '../../store/assistant/queries';
import type { ActiveContext } from '../../store/context/slice';
import { IconButton } from '../common/IconButton';
import { AskCard } from './AskCard';
import { useOpenNewThread } from './useOpenNewThread';

/** Home's shortcut, with a question about the company's own figures as its example. */
export function HomeAskCard({ context }: { context: ActiveContext }) {
  const { t } = useTranslation();
  const { data: questions } = useQuery(starterQuestionsQuery(context));
  const example = questions?.find(question => question.topic === 'variance');
  return (
    <AskCard
      subtitle={
        example
          ? t('assistant.shortcut.example', { question: example.text })
          : t('assistant.shortcut.subtitle')
      }
    />
  );
}

interface AskAboutGroupButtonProps {
  /** The GL group's name. */
  name: string;
  mode?: ComparisonMode;
}

/** A header action that opens a new conversation with questions about one GL group. */
export function AskAboutGroupButton({
  name,
  mode = 'MoM',
}: AskAboutGroupButtonProps) {
  const { t } = useTranslation();
  const openNewThread = useOpenNewThread();
  return (
    <IconButton
      icon="message-question-outline"
      label={t('assistant.shortcut.askAbout', { name })}
      color="primary"
      onPress={() =>
        openNewThread([
          t(`assistant.shortcut.reason.${mode}`, { name }),
          t('assistant.shortcut.entries', { name }),
          t('assistant.shortcut.trend', { name }),
        ])
      }
    />
  );
}
