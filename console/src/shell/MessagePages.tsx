import type { ComponentProps } from 'react';
import {
  IoAlertCircleOutline,
  IoCompassOutline,
  IoLockClosedOutline,
  IoStorefrontOutline,
} from 'react-icons/io5';
import { useNavigate } from 'react-router';
import Button from '../components/Button';
import DocumentTitle from '../components/DocumentTitle';
import EmptyState from '../components/EmptyState';

function MessagePage(props: ComponentProps<typeof EmptyState>) {
  return (
    <>
      <DocumentTitle title={props.title} />
      <EmptyState headingTag="h1" {...props} />
    </>
  );
}

function HomeButton() {
  const navigate = useNavigate();
  return (
    <Button variant="primary" onClick={() => navigate('/')}>
      Go to the start page
    </Button>
  );
}

function ReloadButton({ label }: { label: string }) {
  return (
    <Button variant="primary" onClick={() => window.location.reload()}>
      {label}
    </Button>
  );
}

export function ForbiddenPage() {
  return (
    <MessagePage
      icon={IoLockClosedOutline}
      title="You do not have access to this page"
      hint="Ask your manager or the Preboard operator if you need it."
      action={<HomeButton />}
    />
  );
}

export function NotFoundPage() {
  return (
    <MessagePage
      icon={IoCompassOutline}
      title="Page not found"
      hint="The link may be mistyped or out of date."
      action={<HomeButton />}
    />
  );
}

export function NoRolePage() {
  return (
    <MessagePage
      icon={IoStorefrontOutline}
      title="You are not on a restaurant's staff"
      hint="Ask your manager to invite this e-mail address, or sign out and use the address that was invited."
      action={<ReloadButton label="Check again" />}
    />
  );
}

export function CrashPage() {
  return (
    <MessagePage
      icon={IoAlertCircleOutline}
      title="This page stopped working"
      hint="Your orders are safe on the server. Reload to continue."
      action={<ReloadButton label="Reload" />}
    />
  );
}
