import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  MAX_ATTACHMENT_COUNT,
  MAX_MESSAGE_LENGTH,
  type MessageAttachment,
} from '../../api/services/conversations';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraft } from '../../hooks/useDraft';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useUploads } from '../../hooks/useUploads';
import { useWindowClass } from '../../hooks/useWindowClass';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Upload } from '../../store/uploads/slice';
import { showToast } from '../../utils/toast';
import { SourceSheet } from '../attachments/SourceSheet';
import { UploadRow } from '../attachments/UploadRow';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { KeyboardSpacer } from './KeyboardSpacer';

interface QuestionComposerProps {
  draftKey: string;
  companyId: string;
  /** True while the thread loads or waits for an answer. */
  isBusy: boolean;
  onSend: (text: string, attachments: MessageAttachment[]) => void;
}

const FIELD_PADDING = (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2;

/** Holds the draft and the uploads, so that a keystroke renders nothing else. */
export function QuestionComposer({
  draftKey,
  companyId,
  isBusy,
  onSend,
}: QuestionComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { isCompact } = useWindowClass();
  const isOffline = useAppSelector(selectIsOffline);
  const [text = '', setText, clearDraft] = useDraft(draftKey);
  const { uploads, pickFiles, retryUpload, removeUpload } = useUploads({
    key: draftKey,
    companyId,
  });
  const inputRef = useRef<TextInput>(null);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [isDictationHintShown, setIsDictationHintShown] = useState(false);

  const disabledReason = findDisabledReason(isOffline, uploads);
  const hasContent = text.trim() !== '' || uploads.length > 0;
  const canSend = hasContent && !isBusy && disabledReason === null;
  const hintName = disabledReason ?? (isDictationHintShown && 'dictationHint');
  const hint = hintName ? t(`assistant.input.${hintName}`) : undefined;
  useAnnouncement(hint);

  const openSourceSheet = () => {
    if (uploads.length < MAX_ATTACHMENT_COUNT) {
      setIsSourceSheetOpen(true);
    } else {
      const count = MAX_ATTACHMENT_COUNT;
      showToast('info', t('assistant.input.attachmentLimit', { count }));
    }
  };
  // No app can start the keyboard's dictation, so the button opens the keyboard and points to it.
  const startDictation = () => {
    inputRef.current?.focus();
    setIsDictationHintShown(true);
  };
  const changeText = (value: string) => {
    setText(value);
    setIsDictationHintShown(false);
  };
  const sendDraft = () => {
    onSend(text.trim(), uploads.flatMap(getUploadedAttachment));
    clearDraft();
    uploads.forEach(removeUpload);
    setIsDictationHintShown(false);
  };

  const lineHeight =
    typography.body.lineHeight * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const maxLineCount = text === '' ? 1 : 4;
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        {uploads.length > 0 && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[styles.inset, { maxHeight: windowHeight / 5 }]}
          >
            <RowGroup>
              {uploads.map(upload => (
                <UploadRow
                  key={upload.id}
                  upload={upload}
                  onRetry={retryUpload}
                  onRemove={removeUpload}
                />
              ))}
            </RowGroup>
          </ScrollView>
        )}
        {hint ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.inset}
          >
            {hint}
          </Text>
        ) : null}
        <View style={styles.controls}>
          <IconButton
            icon="paperclip"
            label={t('assistant.input.attach')}
            color="textSecondary"
            isDisabled={isOffline}
            onPress={openSourceSheet}
          />
          <View style={styles.field}>
            <TextInput
              ref={inputRef}
              aria-label={t('assistant.input.label')}
              placeholder={t(
                isCompact
                  ? 'assistant.input.shortPlaceholder'
                  : 'assistant.input.placeholder',
              )}
              placeholderTextColor={colors.textSecondary}
              keyboardAppearance={scheme}
              multiline
              maxLength={MAX_MESSAGE_LENGTH}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              value={text}
              onChangeText={changeText}
              style={[
                styles.input,
                { maxHeight: maxLineCount * lineHeight + 2 * FIELD_PADDING },
              ]}
            />
            <IconButton
              icon="microphone-outline"
              label={t('assistant.input.dictate')}
              color="textSecondary"
              onPress={startDictation}
            />
          </View>
          <Pressable
            role="button"
            aria-label={t('assistant.input.send')}
            disabled={!canSend}
            onPress={sendDraft}
            style={({ pressed }) => [
              styles.send,
              canSend && styles.enabledSend,
              pressed && styles.pressedSend,
            ]}
          >
            <Icon
              name="arrow-up"
              color={canSend ? 'onPrimary' : 'textSecondary'}
            />
          </Pressable>
        </View>
      </View>
      <KeyboardSpacer />
      <SourceSheet
        isOpen={isSourceSheetOpen}
        title={t('assistant.input.attach')}
        message={t('assistant.input.attachmentLimit', {
          count: MAX_ATTACHMENT_COUNT,
        })}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelect={source =>
          pickFiles(source, MAX_ATTACHMENT_COUNT - uploads.length)
        }
      />
    </View>
  );
}

function findDisabledReason(isOffline: boolean, uploads: Upload[]) {
  const statuses = uploads.map(upload => upload.state.status);
  if (isOffline) {
    return 'offline';
  }
  if (statuses.includes('failed')) {
    return 'uploadFailed';
  }
  return statuses.includes('uploading') ? 'uploading' : null;
}

function getUploadedAttachment({ state }: Upload): MessageAttachment[] {
  if (state.status !== 'done') {
    return [];
  }
  const { id, fileName, mime, sizeBytes } = state.attachment;
  return [{ id, fileName, mime, sizeBytes }];
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  inset: { flexGrow: 0, marginHorizontal: spacing.lg },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: 0,
    paddingTop: FIELD_PADDING,
    paddingBottom: FIELD_PADDING,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceMuted,
  },
  enabledSend: { backgroundColor: colors.primary },
  pressedSend: { opacity: 0.8 },
}));
