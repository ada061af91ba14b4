import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EmailMessage } from '../src/adapters/mailer';
import type { App } from '../src/http/app';
import { Icon } from '../src/pages/icon';
import { Layout } from '../src/pages/layout';
import { sendPage } from '../src/pages/send-page';
import type { FakeMailer } from './fake-mailer';

const PAGE_MESSAGE_COUNT = 100;

function InboxPage({ messages }: { messages: EmailMessage[] }): JSX.Element {
  const rows = messages.map(({ to, subject, invitation }, index) => (
    <li>
      <a class="meeting-link teal" href={`/dev/inbox/${index}`}>
        <span>
          <strong>{subject}</strong>
          <span class="muted small">
            To {to}
            {invitation && ' · invite.ics'}
          </span>
        </span>
        <Icon name="chevronRight" />
      </a>
    </li>
  ));
  return (
    <Layout title="Inbox">
      <div class="profile">
        <h1>Inbox</h1>
        <p class="muted">Emails from the development server land here, newest first. Reload to see new ones.</p>
        <ul>{rows.slice(-PAGE_MESSAGE_COUNT).reverse()}</ul>
      </div>
    </Layout>
  );
}

export function createInboxApp(mailer: FakeMailer): App {
  const app: App = new Hono();
  app.get('/', (http) => sendPage(http, <InboxPage messages={mailer.messages} />));
  app.get('/messages', (http) => {
    const indexedMessages = mailer.messages.map((message, index) => ({ ...message, index }));
    return http.json(indexedMessages.filter(({ to }) => to === http.req.query('to')));
  });
  app.get('/:index', (http) => {
    const message = mailer.messages[Number(http.req.param('index'))];
    return message ? http.html(message.html) : http.notFound();
  });
  return app;
}
