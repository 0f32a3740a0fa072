import type { PropsWithChildren } from 'react';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { FormScreen } from '../FormScreen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenIntro } from '../ScreenIntro';

type Props = PropsWithChildren<{
  title: string;
  message: string;
  submitLabel: string;
  /** The result of `useFormSubmit`. */
  submission: { submit: () => void; isSubmitting: boolean; error: string | undefined };
  onBack: () => void;
}>;

/** A screen with an intro, the fields in `children` and one submit button. */
export function SingleStepForm({
  title,
  message,
  submitLabel,
  submission,
  onBack,
  children,
}: Props) {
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
