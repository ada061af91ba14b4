import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon, type IconName } from './icon';
import { Layout } from './layout';

interface MessagePageProps {
  icon: IconName;
  tone?: 'accent' | 'warning' | 'neutral';
  title: string;
  message: string;
}

/** One centered card: an outcome and what to do next. */
export function MessagePage({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: PropsWithChildren<MessagePageProps>): JSX.Element {
  return (
    <Layout title={title}>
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
