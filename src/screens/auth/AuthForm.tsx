import type { PropsWithChildren } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormScreen } from '../../components/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import type { useFormSubmit } from '../../hooks/useFormSubmit';

type Props = PropsWithChildren<{
  title: string;
  message: string;
  submitLabel: string;
  submission: ReturnType<typeof useFormSubmit>;
  onBack: () => void;
}>;

export function AuthForm({ title, message, submitLabel, submission, onBack, children }: Props) {
  const { submit, isSubmitting, error } = submission;
  return (
    <FormScreen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <>
          <ErrorText message={error} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScreenIntro title={title} message={message} />
      {children}
    </FormScreen>
  );
}
