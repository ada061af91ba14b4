import { raw } from 'hono/html';
import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { FAVICON_PATH } from './assets';
import { PAGE_SCRIPT } from './page-script';
import { PAGE_STYLES } from './styles';

interface LayoutProps {
  title: string;
  /** Pages are `noindex` unless this is set. Never set it on a page that a token opens. */
  isIndexable?: boolean;
  /** CSS that only this page needs. */
  styles?: string;
}

export function Layout({ title, isIndexable, styles = '', children }: PropsWithChildren<LayoutProps>): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {!isIndexable && <meta name="robots" content="noindex" />}
        <title>{title}</title>
        <link rel="icon" href={FAVICON_PATH} />
        <style>{raw(PAGE_STYLES + styles)}</style>
      </head>
      <body>
        <main>{children}</main>
        <script>{raw(PAGE_SCRIPT)}</script>
      </body>
    </html>
  );
}
