import { APP_URL_SCHEME } from '@repo/contracts';
import { PRODUCT_NAME } from '@repo/design-tokens';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../pages/icon';
import { MessagePage } from '../../pages/message-page';

/** The same for every invitation: only the signed-in user with the invited email address can read or accept one. */
export function renderInvitationPage(): JSX.Element {
  return (
    <MessagePage icon="users" title="Join your team" message="Your invitation is waiting in the app.">
      <ul class="receipt facts">
        <li class="fact">
          <Icon name="smartphone" />
          <span>
            <strong>Open {PRODUCT_NAME}</strong> on your phone. Install it first if you don’t have it.
          </span>
        </li>
        <li class="fact">
          <Icon name="info" />
          <span>
            <strong>Sign in with the invited email address.</strong> If you’re new, this creates your account.
          </span>
        </li>
        <li class="fact">
          <Icon name="check" />
          <span>
            <strong>Accept the invitation</strong> in Settings, under Organization.
          </span>
        </li>
      </ul>
      <a class="button" href={`${APP_URL_SCHEME}://organization`}>
        Open the app
      </a>
    </MessagePage>
  );
}
