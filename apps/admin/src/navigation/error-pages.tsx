import { Button, Center } from '@mantine/core';
import type { OperatorRole } from '@wallet/api/console';
import { Compass, LockKeyhole, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePageTitle } from '../ui/Page.tsx';
import { StatusView } from '../ui/StatusView.tsx';

interface ErrorPageProps {
  icon: LucideIcon;
  texts: { title: string; description: string };
  action?: ReactNode;
}

function HomeButton(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <Button component={Link} to="/">
      {t('openHome')}
    </Button>
  );
}

function ErrorPage({ icon, texts, action = <HomeButton /> }: ErrorPageProps): ReactNode {
  usePageTitle(texts.title);
  return (
    <Center mih="80dvh">
      <StatusView icon={icon} {...texts} action={action} />
    </Center>
  );
}

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation('navigation');
  return <ErrorPage icon={Compass} texts={t('notFound', { returnObjects: true })} />;
}

export function ForbiddenPage({ requiredRole }: { requiredRole: OperatorRole }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  const role = t(`common:roles.${requiredRole}`);
  return <ErrorPage icon={LockKeyhole} texts={t('forbidden', { returnObjects: true, role })} />;
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation('navigation');
  const reloadButton = <Button onClick={() => location.reload()}>{t('reload')}</Button>;
  return <ErrorPage icon={TriangleAlert} texts={t('crash', { returnObjects: true })} action={reloadButton} />;
}
