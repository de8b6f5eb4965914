import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice.tsx';
import type { Submission } from './use-request-form.ts';

interface FormProps {
  submission: Submission;
  buttons: ReactNode;
  children: ReactNode;
}

export function Form({ submission, buttons, children }: FormProps): ReactNode {
  return (
    <form noValidate onSubmit={submission.handleSubmit}>
      <Stack>
        {children}
        {submission.errorMessage && <Notice tone="danger">{submission.errorMessage}</Notice>}
        {buttons}
      </Stack>
    </form>
  );
}
