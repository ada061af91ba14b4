import { DARK_COLORS, LIGHT_COLORS, PALETTE, RADIUS, type ThemeColors } from '@repo/design-tokens';
import { FONT_PATH } from './assets';

function buildThemeRules(colors: ThemeColors, scheme: 'light' | 'dark'): string {
  const variables = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  const paletteRules = Object.entries(PALETTE).map(
    ([name, entry]) =>
      `.${name}{--solid:${entry.solid};--tint:${entry[scheme].background};--onTint:${entry[scheme].text}}`,
  );
  return `:root{color-scheme:${scheme};${variables.join(';')}}${paletteRules.join('')}`;
}

const BASE_STYLES = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}) format('woff2') }
* { box-sizing: border-box; margin: 0; min-width: 0 }
body { background: var(--background); color: var(--text); font: 16px/22px Inter, system-ui, sans-serif; overflow-wrap: anywhere }
main { display: flex; flex-direction: column; align-items: center; min-height: 100dvh; padding: 24px 16px }
h1 { font-size: 24px; line-height: 30px; letter-spacing: -.02em }
h2, strong { font-size: 16px; font-weight: 600 }
a { color: inherit; text-decoration: none }
ul { list-style: none; padding: 0 }
button, input, select, textarea { font: inherit; color: inherit }
button { border: 0; cursor: pointer }
[hidden] { display: none !important }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
.muted { color: var(--textMuted) }
.small { font-size: 14px; line-height: 19px }
.icon { flex: none; display: inline-flex }
.icon svg { width: 18px; height: 18px }
.avatar, .emblem { flex: none; display: grid; place-items: center; width: 52px; height: 52px; border-radius: 50% }
.avatar { background: var(--tint); color: var(--onTint); font-size: 18px; font-weight: 600 }
.emblem { background: var(--fill); color: var(--textMuted) }
.emblem svg { width: 26px; height: 26px }
.emblem.accent { background: var(--accentSoft); color: var(--accent) }
.emblem.warning, .notice { background: var(--warningSoft); color: var(--warning) }
.notice { padding: 12px 14px; border-radius: ${RADIUS.chip}px; font-size: 14px; font-weight: 500 }
.button, .slot { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 50px; padding: 6px 12px; border-radius: ${RADIUS.control}px; font-weight: 600; text-align: center }
.button { background: var(--accent); color: var(--onAccent) }
.button.secondary { background: var(--fill); color: var(--text) }
.button.danger { background: var(--dangerSoft); color: var(--danger) }
.button:hover { opacity: .9 }
.text-button, .back { display: inline-flex; align-items: center; gap: 4px; min-height: 44px; background: none; color: var(--accent); font-size: 14px; font-weight: 600 }
.facts { display: grid; gap: 12px }
.fact { display: flex; gap: 10px; color: var(--textMuted); font-size: 15px; font-weight: 500 }
.fact .icon { margin-top: 2px }
.fact strong { color: var(--text); font-size: inherit }
.zone select { appearance: none; field-sizing: content; margin: -11px -32px -11px 0; padding: 11px 28px 11px 0; height: 44px; border: 0; background: none; cursor: pointer; text-overflow: ellipsis }
.zone option { background: var(--surface); color: var(--text) }
.zone .icon { pointer-events: none }
.zone .text-button { flex: none; margin: -11px 0 }
`;

const CARD_STYLES = `
.message, .profile { display: flex; flex-direction: column; align-items: center; gap: 12px; width: 100%; text-align: center }
.message { max-width: 440px; margin: auto; padding: 32px 24px; border-radius: 20px; background: var(--surface) }
.message > h1, .message > p { text-wrap: balance }
.message > .button:first-of-type { margin-top: 8px }
.receipt { width: 100%; margin-top: 8px; padding: 16px; border: 1px solid var(--border); border-radius: ${RADIUS.card}px; text-align: left }
.alternatives { display: grid; gap: 8px; width: 100%; margin-top: 8px }
.alternatives .slot { border-color: transparent; background: var(--accentSoft); color: var(--accent) }
.profile { max-width: 560px; margin-top: 6vh }
.profile .avatar { width: 80px; height: 80px; font-size: 28px }
.profile ul { display: grid; gap: 8px; width: 100%; margin-top: 12px; text-align: left }
.meeting-link { display: flex; align-items: center; gap: 12px; padding: 16px; border: 1px solid transparent; border-radius: ${RADIUS.card}px; background: var(--surface) }
.meeting-link:hover { border-color: var(--accent) }
.meeting-link::before { content: ''; flex: none; align-self: stretch; width: 4px; border-radius: 2px; background: var(--solid) }
.meeting-link > :first-child { flex: 1; display: grid; gap: 2px }
.clamp { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden }
@media (max-width: 359px) {
  .message { padding: 24px 16px }
  .receipt { padding: 12px }
}
`;

const FORM_STYLES = `
.form { display: grid; gap: 16px; align-content: start }
.form .back { margin: -8px 0 -12px -4px }
.form h2 { font-size: 18px }
.field { display: grid; gap: 6px }
.field label { font-size: 14px; font-weight: 600 }
.field label .muted { font-weight: 400 }
.field input, .field textarea { width: 100%; padding: 13px 14px; border: 1px solid color-mix(in srgb, var(--textMuted) 45%, transparent); border-radius: ${RADIUS.control}px; background: var(--surface); outline-offset: -1px; resize: vertical }
.field ::placeholder { color: var(--textMuted) }
.field [aria-invalid] { border-color: var(--danger); outline-color: var(--danger) }
.error { color: var(--danger); font-size: 14px }
`;

const PANEL_STYLES = `
.panel { display: grid; gap: 20px; width: 100%; max-width: 480px }
.summary { display: grid; gap: 16px; align-content: start }
.summary header { display: flex; align-items: flex-start; gap: 12px }
.month header, .times header { display: flex; align-items: center }
.host { font-size: 15px; font-weight: 500 }
.description { font-size: 15px; white-space: pre-line }
.month { padding: 8px 12px 12px; border-radius: ${RADIUS.card}px; background: var(--surface); scroll-margin-top: 30vh }
.month h2, .times h2 { flex: 1; padding-left: 4px }
.month-link { display: grid; place-items: center; width: 44px; height: 44px; border-radius: ${RADIUS.chip}px }
span.month-link { opacity: .3 }
a.month-link:hover { background: var(--fill) }
.days { display: grid; grid-template-columns: repeat(7, 1fr); gap: 4px; text-align: center; font-variant-numeric: tabular-nums }
.weekday { padding: 6px 0; color: var(--textMuted); font-size: 12px; font-weight: 600 }
.day { display: grid; place-items: center; height: 44px; border-radius: 12px; color: var(--textMuted) }
a.day { background: var(--accentSoft); color: var(--accent); font-weight: 600 }
a.day:hover, a.day[aria-current] { background: var(--accent); color: var(--onAccent) }
.times { display: flex; flex-direction: column; gap: 12px; scroll-margin-top: 60vh }
.segments { display: flex; padding: 3px; border-radius: 12px; background: var(--fill); color: var(--textMuted); font-size: 14px; font-weight: 500 }
.segments a { padding: 8px 11px; border-radius: 9px }
.segments [aria-current] { background: var(--surfaceRaised); color: var(--text); font-weight: 600 }
.slots { display: grid; grid-template-columns: repeat(auto-fill, minmax(104px, 1fr)); gap: 8px; align-content: start }
.slot { flex-direction: column; gap: 0; min-height: 44px; padding: 6px 4px; border: 1px solid color-mix(in srgb, var(--textMuted) 30%, transparent); background: var(--surface); font-variant-numeric: tabular-nums }
.slot:hover { border-color: var(--accent); color: var(--accent) }
.slot small { font-size: 12px; line-height: 16px; font-weight: 500 }
.no-slots { display: grid; justify-items: center; gap: 12px; margin: auto 0; text-align: center }
@media (min-width: 900px) {
  .panel { grid-template-columns: 290px 1fr 250px; gap: 0; max-width: 1000px; margin: auto; border: 1px solid var(--border); border-radius: 20px; background: var(--surface) }
  .panel:has(> .form) { grid-template-columns: 320px 1fr; max-width: 800px }
  .summary { padding: 28px; border-right: 1px solid var(--border) }
  .summary header { flex-direction: column }
  .panel > .form { padding: 28px }
  .month { padding: 20px 24px 28px }
  .day { height: 54px }
  .times { padding: 20px 24px 4px 0 }
  .slots { flex: 1 0 364px; grid-template-columns: 1fr; grid-auto-rows: max-content; margin: -4px; padding: 4px 4px 32px; mask-image: linear-gradient(to top, transparent, var(--text) 32px); min-height: 0; overflow-y: auto; contain: size }
}
`;

/** Inlined in every page, so that one request is enough for first content. */
export const PAGE_STYLES = [
  buildThemeRules(LIGHT_COLORS, 'light'),
  `@media (prefers-color-scheme:dark){${buildThemeRules(DARK_COLORS, 'dark')}}`,
  BASE_STYLES,
  CARD_STYLES,
  FORM_STYLES,
  PANEL_STYLES,
].join('');
