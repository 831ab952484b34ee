import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';

import type { RootNavigation } from '@/types/navigation';
import { BottomSheet } from '@components/BottomSheet';
import { Button } from '@components/Button';
import { CommunityRules } from '@components/community/CommunityRules';
import { DisplayNameSheet } from '@components/community/DisplayNameSheet';
import { OfflineNotice } from '@components/community/OfflineNotice';
import { usePostForm } from '@components/community/usePostForm';
import { FieldError } from '@components/FieldError';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import { TextField } from '@components/TextField';
import {
  EMPTY_POST_TEXT,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  NEW_THREAD_KEY,
} from '@domain/community';
import { useConfirm } from '@hooks/useConfirm';
import { useIsOffline } from '@hooks/useIsOffline';

export const ThreadForm = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const form = usePostForm(NEW_THREAD_KEY, ({ threadId }) => {
    // The player may have left while the request ran.
    if (navigation.isFocused()) {
      navigation.replace('Thread', { threadId });
    }
  });
  const hasDraft = form.text.title !== '' || form.text.body !== '';

  const discardDraft = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.editText(EMPTY_POST_TEXT);
      navigation.goBack();
    }
  };

  return (
    <Screen
      title="New thread"
      backIcon="close"
      onBack={navigation.goBack}
      actions={
        hasDraft && (
          <IconButton
            icon={Trash}
            label="Discard draft"
            isDisabled={form.isSending}
            onPress={discardDraft}
          />
        )
      }
      footer={
        <>
          <FieldError message={form.sendError} />
          <Button
            label="Post thread"
            isBusy={form.isSending}
            isDisabled={isOffline}
            onPress={form.submit}
          />
        </>
      }
    >
      {isOffline && <OfflineNotice />}
      <TextField
        label="Title"
        placeholder="Your question or tip"
        characterLimit={MAX_TITLE_LENGTH}
        value={form.text.title}
        error={form.fieldErrors.title?.[0]}
        readOnly={form.isSending}
        onChangeText={title => form.editText({ title })}
      />
      <TextField
        multiline
        label="Message"
        placeholder="Your instrument, mouthpiece and reed strength help others to answer."
        hint="Your draft is saved on this phone."
        characterLimit={MAX_BODY_LENGTH}
        value={form.text.body}
        error={form.fieldErrors.body?.[0]}
        readOnly={form.isSending}
        onChangeText={body => form.editText({ body })}
      />
      <Button
        variant="text"
        size="compact"
        label="Community rules"
        onPress={() => setAreRulesVisible(true)}
      />
      <BottomSheet
        isVisible={areRulesVisible}
        title="Community rules"
        onClose={() => setAreRulesVisible(false)}
      >
        <CommunityRules />
      </BottomSheet>
      <DisplayNameSheet {...form.displayNameSheetProps} />
    </Screen>
  );
};
