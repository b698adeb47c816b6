import { useQueryClient } from '@tanstack/react-query';
import { Component, createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { log } from '../platform/log';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

/**
 * Whether a pane or a dialog above would show a failure. Elsewhere, as where reminders are set and
 * commands listed, a failed query keeps its last answer until a commit has it read again.
 */
export const IsContainedContext = createContext(false);

interface Props {
  /** What it shows, such as an address. Another subject gets a fresh start. */
  subject?: string;
  /** For a pane whose own way out has gone with it. */
  exit?: ButtonProps;
  /** Puts the message on the ground that the content would have brought. */
  frame?: (message: ReactNode) => ReactNode;
  children: ReactNode;
}

interface State {
  subject?: string;
  failure: { error: unknown } | null;
}

/** When a query or a render fails inside it, it alone says so, and offers to try again. */
export class Contained extends Component<Props, State> {
  override state: State = { failure: null };

  static getDerivedStateFromProps({ subject }: Props, state: State): State {
    return subject === state.subject ? state : { subject, failure: null };
  }

  static getDerivedStateFromError(error: unknown): Partial<State> {
    return { failure: { error } };
  }

  override componentDidCatch(error: unknown): void {
    log.failed('drawing a pane')(error);
  }

  override render(): ReactNode {
    const { exit, frame = (message: ReactNode) => message, children } = this.props;
    const { failure } = this.state;
    if (!failure) return <IsContainedContext value>{children}</IsContainedContext>;
    return frame(
      <Failure {...failure} exit={exit} onRetry={() => this.setState({ failure: null })} />,
    );
  }
}

function Failure({
  error,
  exit,
  onRetry,
}: Pick<Props, 'exit'> & { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const retry = () => {
    // The cache would otherwise answer with the same failure.
    void client.resetQueries({ predicate: ({ state }) => state.status === 'error' });
    onRetry();
  };
  return (
    <EmptyState
      icon="alert"
      title={t('opening.failed')}
      advice={describeError(t, error)}
      action={{ label: t('common.tryAgain'), onPress: retry }}
      alternative={exit}
    />
  );
}
