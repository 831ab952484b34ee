import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@components/FormSheet';
import { FormTextField } from '@components/FormTextField';
import { SectionHeader } from '@components/SectionHeader';
import { displayNameFormSchema } from '@domain/community';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import { selectProfile } from '@store/accountSlice';

import { CommunityRules } from './CommunityRules';

type DisplayNameSheetProps = {
  isVisible: boolean;
  /** Sends the post that is waiting for a display name. */
  onPost?: () => void;
  onClose: () => void;
};

/** A first display name comes with the rules, so nobody posts without them. */
export const DisplayNameSheet = ({
  onPost,
  ...sheetProps
}: DisplayNameSheetProps): ReactElement => {
  const { account } = useRuntime();
  const displayName = useAppSelector(selectProfile)?.displayName ?? '';
  const form = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  // As of opening, so that the content does not change while the name saves.
  const isJoining = form.formState.defaultValues?.displayName === '';
  const agreeLabel = onPost ? 'Agree and post' : 'Agree and save';

  return (
    <FormSheet
      title={isJoining ? 'Join the community' : 'Change display name'}
      form={form}
      initialValues={{ displayName }}
      submitLabel={isJoining ? agreeLabel : 'Save name'}
      onSubmit={async values => {
        await account.updateDisplayName(values.displayName);
        onPost?.();
      }}
      {...sheetProps}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Shown on your posts. Your email address stays private."
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isJoining && (
        <>
          <SectionHeader title="Community rules" />
          <CommunityRules />
        </>
      )}
    </FormSheet>
  );
};
