import { APP_URL_SCHEME, appendQuery } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { MessagePage } from '../../pages/message-page';

/** Only links to the app and reads nothing, so a mail scanner's request does not use the token up. */
export function renderMagicLinkPage(token: string): JSX.Element {
  return (
    <MessagePage
      icon="smartphone"
      title="Continue in the app"
      message="Tap the button on the phone that has the app. On another device, enter the 6-digit code from the email in the app."
    >
      <a class="button" href={appendQuery(`${APP_URL_SCHEME}://magic-link`, { token })}>
        Open the app
      </a>
    </MessagePage>
  );
}
