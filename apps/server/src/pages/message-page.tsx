import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon, type IconName } from './icon';
import { Layout } from './layout';

interface MessagePageProps {
  icon: IconName;
  tone?: 'accent' | 'warning' | 'neutral';
  title: string;
  message: string;
  /** CSS that only this page needs. */
  styles?: string;
}

/** One centered card: an outcome and what to do next. */
export function MessagePage({
  icon,
  tone = 'accent',
  title,
  message,
  styles,
  children,
}: PropsWithChildren<MessagePageProps>): JSX.Element {
  return (
    <Layout title={title} styles={styles}>
      <div class="message">
        <span class={`emblem ${tone}`}>
          <Icon name={icon} />
        </span>
        <h1>{title}</h1>
        <p class="muted">{message}</p>
        {children}
      </div>
    </Layout>
  );
}
