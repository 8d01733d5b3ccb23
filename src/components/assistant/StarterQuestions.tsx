import { useTranslation } from 'react-i18next';

import type { StarterQuestion } from '../../api/services/conversations';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { useQuery } from '../../hooks/useQuery';
import { starterQuestionsQuery } from '../../store/assistant/queries';
import { selectThreadSuggestions } from '../../store/assistant/selectors';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScreenContent } from '../common/ScreenContent';
import { Skeleton, SkeletonRows } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';

const TOPIC_ICONS: Record<StarterQuestion['topic'], IconName> = {
  close: 'clipboard-check-outline',
  summary: 'text-box-outline',
  variance: 'chart-box-outline',
  vendor: 'truck-outline',
  tax: 'percent-outline',
  ratio: 'scale-balance',
  help: 'help-circle-outline',
};

interface StarterQuestionsProps extends ActiveScope {
  threadId: string;
  onSelect: (text: string) => void;
}

/** The body of a thread without messages. */
export function StarterQuestions({
  threadId,
  company,
  context,
  onSelect,
}: StarterQuestionsProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const suggestions = useAppSelector(state =>
    selectThreadSuggestions(state, threadId),
  );
  const { data, isLoading } = useQuery(
    suggestions ? null : starterQuestionsQuery(context),
  );
  const questions =
    suggestions?.map(text => ({ text, topic: 'variance' as const })) ?? data;

  return (
    <ScreenContent>
      <StateMessage
        icon="creation-outline"
        title={t('assistant.starters.title')}
        message={t('assistant.starters.message', { company: company.name })}
      />
      {isLoading && (
        <Skeleton>
          <SkeletonRows rowCount={4} />
        </Skeleton>
      )}
      {questions && !isOffline && (
        <RowGroup>
          {questions.map(({ text, topic }) => (
            <ListRow
              key={text}
              title={text}
              leading={<IconTile icon={TOPIC_ICONS[topic]} />}
              onPress={() => onSelect(text)}
            />
          ))}
        </RowGroup>
      )}
    </ScreenContent>
  );
}
