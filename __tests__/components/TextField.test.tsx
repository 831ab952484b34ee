import { AccessibilityInfo } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { TextField } from '@components/TextField';

import { renderComponent } from '../support/renderComponent';

const schema = z.object({ label: z.string().min(1, 'Enter a label.') });

const LabelForm = ({ onSave }: { onSave: (label: string) => void }) => {
  const { control, handleSubmit } = useForm({
    defaultValues: { label: '' },
    resolver: zodResolver(schema),
  });
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Label"
        characterLimit={5}
      />
      <Button
        label="Save"
        onPress={handleSubmit(({ label }) => onSave(label))}
      />
    </>
  );
};

it('counts an emoji as one character', () => {
  renderComponent(<TextField label="Label" value="A🎷" characterLimit={30} />);

  expect(screen.getByText('2/30')).toBeOnTheScreen();
});

it('announces its error', () => {
  renderComponent(<TextField label="Box" value="" error="Enter a box." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a box.',
  );
});

it('keeps text typed past the limit', async () => {
  renderComponent(<LabelForm onSave={jest.fn()} />);

  await userEvent.type(screen.getByLabelText('Label'), 'Box A #1');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Box A #1');
});

it('submits the typed text with its form', async () => {
  const onSave = jest.fn();
  renderComponent(<LabelForm onSave={onSave} />);

  await userEvent.type(screen.getByLabelText('Label'), 'A #1');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSave).toHaveBeenCalledWith('A #1');
});

it('shows the validation error of its form', async () => {
  renderComponent(<LabelForm onSave={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a label.');
});
