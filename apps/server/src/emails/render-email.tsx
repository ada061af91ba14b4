import { isHttpUrl } from '@repo/contracts';
import { DARK_COLORS, LIGHT_COLORS, PRODUCT_NAME, RADIUS, type ThemeColors } from '@repo/design-tokens';
import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { EmailMessage } from '../adapters/mailer';
import type { EmailContent, EmailLink, EmailLinkGroup } from './email-content';

/** Light colors are inline, because some mail clients drop style sheets. These rules override them in dark mode. */
function buildColorRules(colors: ThemeColors): string {
  return `.page{background:${colors.background}!important}
.card{background:${colors.surface}!important;color:${colors.text}!important}
.muted{color:${colors.textMuted}!important}.rule{border-color:${colors.border}!important}.link{color:${colors.accent}!important}
.primary{background:${colors.accent}!important;color:${colors.onAccent}!important}
.chip{background:${colors.accentSoft}!important;color:${colors.accent}!important}
.secondary{background:${colors.fill}!important;color:${colors.text}!important}`;
}

const BUTTON_STYLE = `display:inline-block;margin:8px 8px 0 0;padding:14px 20px;border-radius:${RADIUS.control}px;font-weight:600;text-decoration:none`;
const PRIMARY_COLORS = `background:${LIGHT_COLORS.accent};color:${LIGHT_COLORS.onAccent}`;
const SECONDARY_COLORS = `background:${LIGHT_COLORS.fill};color:${LIGHT_COLORS.text}`;
const CHIP_STYLE = `display:inline-block;min-width:54px;margin:6px 6px 0 0;padding:11px 7px;border-radius:${RADIUS.chip}px;background:${LIGHT_COLORS.accentSoft};color:${LIGHT_COLORS.accent};font-weight:600;text-align:center;text-decoration:none`;
const ROW_STYLE = `padding:12px 0;border-top:1px solid ${LIGHT_COLORS.border}`;
const MUTED_STYLE = `color:${LIGHT_COLORS.textMuted};font-size:14px;line-height:19px`;

function Detail({ label, value }: { label: string; value: string }): JSX.Element {
  return (
    <div class="rule" style={ROW_STYLE}>
      <div class="muted" style={MUTED_STYLE}>
        {label}
      </div>
      <div style="font-weight:500;white-space:pre-line">
        {isHttpUrl(value) ? (
          <a class="link" href={value} style={`color:${LIGHT_COLORS.accent}`}>
            {value}
          </a>
        ) : (
          value
        )}
      </div>
    </div>
  );
}

function LinkGroup({ title, links }: EmailLinkGroup): JSX.Element {
  return (
    <div class="rule" style={ROW_STYLE}>
      <div style="font-weight:600">{title}</div>
      {links.map(({ label, url }) => (
        <a class="chip" href={url} style={CHIP_STYLE}>
          {label}
        </a>
      ))}
    </div>
  );
}

function EmailDocument(content: EmailContent): JSX.Element {
  const { subject, heading, paragraphs, code, details, linkGroups, actions, footnote } = content;
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{subject}</title>
        <style>{raw(`@media (prefers-color-scheme:dark){${buildColorRules(DARK_COLORS)}}`)}</style>
      </head>
      <body
        class="page"
        style={`margin:0;padding:24px 16px;background:${LIGHT_COLORS.background};font:16px/22px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif`}
      >
        <div
          role="main"
          class="card"
          style={`max-width:480px;margin:0 auto;padding:28px 24px;border-radius:${RADIUS.card}px;background:${LIGHT_COLORS.surface};color:${LIGHT_COLORS.text};overflow-wrap:anywhere`}
        >
          <h1 style="margin:0 0 12px;font-size:24px;line-height:30px">{heading}</h1>
          {paragraphs.map((paragraph) => (
            <p style="margin:0 0 16px;white-space:pre-line">{paragraph}</p>
          ))}
          {code && (
            <p
              class="secondary"
              style={`margin:0 0 8px;padding:20px;border-radius:${RADIUS.control}px;${SECONDARY_COLORS};font-size:32px;line-height:38px;font-weight:700;letter-spacing:6px;text-align:center`}
            >
              {code}
            </p>
          )}
          {details?.map((detail) => (
            <Detail {...detail} />
          ))}
          {linkGroups?.map((group) => (
            <LinkGroup {...group} />
          ))}
          {actions?.map(({ label, url }, index) => (
            <a
              href={url}
              class={index === 0 ? 'primary' : 'secondary'}
              style={`${BUTTON_STYLE};${index === 0 ? PRIMARY_COLORS : SECONDARY_COLORS}`}
            >
              {label}
            </a>
          ))}
          {footnote && (
            <p class="muted" style={`margin:20px 0 0;${MUTED_STYLE}`}>
              {footnote}
            </p>
          )}
        </div>
        <div role="contentinfo" class="muted" style={`margin-top:14px;${MUTED_STYLE};text-align:center`}>
          {PRODUCT_NAME}
        </div>
      </body>
    </html>
  );
}

function formatLinkLines(links: EmailLink[]): string {
  return links.map(({ label, url }) => `${label}: ${url}`).join('\n');
}

function renderText(content: EmailContent): string {
  const { heading, paragraphs, code, details = [], linkGroups = [], actions = [], footnote } = content;
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const groupBlocks = linkGroups.map(({ title, links }) => `${title}\n${formatLinkLines(links)}`);
  return [heading, ...paragraphs, code, detailLines, ...groupBlocks, formatLinkLines(actions), footnote]
    .filter(Boolean)
    .join('\n\n');
}

export function renderEmail(content: EmailContent): Pick<EmailMessage, 'subject' | 'text' | 'html'> {
  return {
    subject: content.subject,
    text: renderText(content),
    html: `<!doctype html>${String(<EmailDocument {...content} />)}`,
  };
}
