import { useCallback, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider, useWatch } from 'react-hook-form';

import { SessionRecordings } from '@components/audio/SessionRecordings';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import { REED_TABLES } from '@database/reedQueries';
import { findReedWithRoutine } from '@database/sessionContext';
import { saveSession } from '@database/sessionWrites';
import type { Session } from '@domain/records';
import {
  createSessionSchema,
  type SessionFormValues,
  type SessionInput,
} from '@domain/sessionForm';
import { useAction } from '@hooks/useAction';
import { useDeleteSession } from '@hooks/useDeleteSession';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useLiveForm } from '@hooks/useLiveForm';
import { useLiveQuery } from '@hooks/useLiveQuery';
import { useRuntime } from '@hooks/useRuntime';

import { BreakInField } from './BreakInField';
import { RatingFields } from './RatingFields';
import { ReedField } from './ReedField';
import { SetupFields } from './SetupFields';
import { TimingFields } from './TimingFields';

type SessionFormProps = {
  title: string;
  /** Null for a session added by hand. */
  storedSession: Session | null;
  values: SessionFormValues;
};

export const SessionForm = ({
  title,
  storedSession,
  values,
}: SessionFormProps): ReactElement => {
  const { database } = useRuntime();
  const navigation = useNavigation();
  const form = useLiveForm({
    resolver: zodResolver(createSessionSchema(storedSession, Date.now)),
    values,
  });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const reedId = useWatch({ control: form.control, name: 'reedId' });
  const reedQuery = useLiveQuery(
    REED_TABLES,
    useCallback(
      () => findReedWithRoutine(database, reedId),
      [database, reedId],
    ),
  );
  const selection = reedQuery.status === 'ready' ? reedQuery.data : null;

  const closeForm = (): void => {
    disableGuard();
    navigation.goBack();
  };
  const deleteSession = useDeleteSession('Delete', closeForm);
  const submitForm = useAction(async (input: SessionInput) => {
    await saveSession(database, input, storedSession?.id);
    closeForm();
  });

  return (
    <Screen
      title={title}
      backIcon="close"
      onBack={navigation.goBack}
      actions={
        storedSession && (
          <IconButton
            icon={Trash}
            label="Delete this session"
            onPress={() => deleteSession(storedSession.id)}
          />
        )
      }
      footer={
        <Button
          label="Save session"
          isBusy={submitForm.isRunning}
          onPress={form.handleSubmit(submitForm.run, Keyboard.dismiss)}
        />
      }
    >
      <FormProvider {...form}>
        <ReedField reed={selection?.reed} />
        <TimingFields />
        <RatingFields />
        {selection && (
          <>
            <SetupFields reedInstrumentType={selection.reed.instrument} />
            <BreakInField storedSession={storedSession} {...selection} />
          </>
        )}
      </FormProvider>
      {storedSession && <SessionRecordings sessionId={storedSession.id} />}
    </Screen>
  );
};
