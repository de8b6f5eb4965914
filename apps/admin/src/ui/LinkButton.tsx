import { Button } from '@mantine/core';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface LinkButtonProps {
  path: string;
  label: string;
  isPrimary?: boolean;
}

export function LinkButton({ path, label, isPrimary }: LinkButtonProps): ReactNode {
  return (
    <Button
      component={Link}
      to={path}
      variant={isPrimary ? 'filled' : 'default'}
      rightSection={<ArrowRight size={16} />}
    >
      {label}
    </Button>
  );
}
