import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useController, useWatch } from 'react-hook-form';

import type { RootNavigation } from '@/types/navigation';
import { SessionRecordings } from '@components/audio/SessionRecordings';
import { Button } from '@components/Button';
import { CheckboxRow } from '@components/CheckboxRow';
import { FormTextField } from '@components/FormTextField';
import { ListGroup } from '@components/ListGroup';
import { RatingInput } from '@components/RatingInput';
import { Screen } from '@components/Screen';
import { startSession } from '@database/runningSession';
import type { SessionWithReed } from '@database/sessionContext';
import { saveWrapUp } from '@database/sessionWrites';
import { wrapUpSchema } from '@domain/sessionForm';
import { useAction } from '@hooks/useAction';
import { useDeleteSession } from '@hooks/useDeleteSession';
import { useLiveForm } from '@hooks/useLiveForm';
import { useRuntime } from '@hooks/useRuntime';
import { useToday } from '@hooks/useToday';

import { StepOutcomeCard } from './StepOutcomeCard';
import { useWrapUpDraft } from './useWrapUpDraft';
import { WrapUpActions } from './WrapUpActions';
import { WrapUpHeading } from './WrapUpHeading';

export const WrapUpForm = ({
  session,
  reed,
}: SessionWithReed): ReactElement => {
  const { database, services } = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const { control, getValues, handleSubmit } = useLiveForm({
    resolver: zodResolver(wrapUpSchema),
    mode: 'onChange',
    values: {
      rating: session.rating,
      notes: session.notes,
      shouldRetire: false,
    },
  });
  const rating = useController({ control, name: 'rating' });
  const shouldRetire = useController({ control, name: 'shouldRetire' });
  const notes = useWatch({ control, name: 'notes' });
  const discardDraft = useWrapUpDraft({
    sessionId: session.id,
    isDirty: rating.field.value !== session.rating || notes !== session.notes,
    getValues,
  });

  const closeScreen = (): void => {
    discardDraft();
    navigation.goBack();
  };

  const startNextSession = async (reedId: string): Promise<void> => {
    await startSession(database, reedId, Date.now());
    services.haptics.triggerFeedback('start');
    discardDraft();
    navigation.replace('Session');
  };

  const discardSession = useDeleteSession('Discard', closeScreen);
  const saveSession = useAction((nextReedId: string | null) => {
    // The keyboard could hide the error of a missing rating.
    Keyboard.dismiss();
    return handleSubmit(async values => {
      await saveWrapUp(database, session.id, values, today);
      if (nextReedId) {
        await startNextSession(nextReedId);
      } else {
        closeScreen();
      }
    })();
  });

  return (
    <Screen
      title="Wrap-up"
      backIcon="collapse"
      onBack={navigation.goBack}
      actions={
        <Button
          variant="text"
          size="compact"
          label="Discard"
          onPress={() => discardSession(session.id)}
        />
      }
      footer={<WrapUpActions reed={reed} onSave={saveSession.run} />}
    >
      <WrapUpHeading session={session} reed={reed} />
      <RatingInput
        value={rating.field.value}
        error={rating.fieldState.error?.message}
        onChange={rating.field.onChange}
      />
      <StepOutcomeCard session={session} reed={reed} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Tone, response, tuning…"
        multiline
      />
      <SessionRecordings sessionId={session.id} />
      {reed.status !== 'retired' && (
        <ListGroup>
          <CheckboxRow
            icon={Archive}
            title="Retire this reed"
            value={shouldRetire.field.value}
            onChange={shouldRetire.field.onChange}
          />
        </ListGroup>
      )}
    </Screen>
  );
};
