import { ActivityIndicator, Pressable, View } from 'react-native';

import type {
  ChatMessage,
  MessageAttachment,
} from '../../api/services/conversations';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { useSagaTask } from '../../hooks/useSagaTask';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { openAttachment } from '../../store/downloads/sagas';
import { getFileIcon } from '../attachments/AttachmentRow';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function QuestionBubble({ message }: { message: ChatMessage }) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      {message.attachments.map(attachment => (
        <AttachmentTile key={attachment.id} attachment={attachment} />
      ))}
      {message.text !== '' && (
        <Text selectable color="onPrimary">
          {message.text}
        </Text>
      )}
    </View>
  );
}

function AttachmentTile({ attachment }: { attachment: MessageAttachment }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { run, isRunning } = useSagaTask(openAttachment);
  return (
    <Pressable
      role="button"
      aria-label={attachment.fileName}
      aria-busy={isRunning}
      onPress={() => run(attachment)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressedTile]}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={getFileIcon(attachment.mime)} color="primary" />
      )}
      <Text variant="bodySmall" numberOfLines={2} style={styles.fileName}>
        {attachment.fileName}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.chip,
    backgroundColor: colors.primary,
  },
  tile: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  pressedTile: { backgroundColor: colors.surfaceMuted },
  fileName: { flexShrink: 1 },
}));
