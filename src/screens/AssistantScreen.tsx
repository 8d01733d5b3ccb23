import { useTranslation } from 'react-i18next';

import { ConversationDetail } from '../components/assistant/ConversationDetail';
import { ConversationList } from '../components/assistant/ConversationList';
import { useOpenNewThread } from '../components/assistant/useOpenNewThread';
import { IconButton } from '../components/common/IconButton';
import { StateMessage } from '../components/common/StateMessage';
import { ContextScreen } from '../components/context/ContextScreen';
import { useActiveScope } from '../hooks/useActiveScope';
import { createDetailScreen } from '../navigation/createDetailScreen';
import { SplitLayout } from '../navigation/SplitLayout';

export function AssistantScreen() {
  const { t } = useTranslation();
  const hasCompany = useActiveScope() !== null;
  const openNewThread = useOpenNewThread();
  return (
    <ContextScreen
      headerAction={
        hasCompany && (
          <IconButton
            icon="square-edit-outline"
            label={t('assistant.newConversation')}
            onPress={() => openNewThread()}
          />
        )
      }
    >
      {scope => (
        <SplitLayout
          {...scope}
          renderList={selectedThreadId => (
            <ConversationList
              companyId={scope.company.id}
              selectedThreadId={selectedThreadId}
            />
          )}
          detailComponent={ConversationDetail}
          placeholder={
            <StateMessage
              icon="creation-outline"
              title={t('assistant.placeholder.title')}
              message={t('assistant.placeholder.message')}
            />
          }
        />
      )}
    </ContextScreen>
  );
}

export const ConversationScreen = createDetailScreen(
  'Assistant',
  ConversationDetail,
);
