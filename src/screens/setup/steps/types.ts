import type { UseFormReturn } from 'react-hook-form';
import type { ProfileFormValues } from '../../../store';

export type StepProps = { form: UseFormReturn<ProfileFormValues> };
