import { RADIUS } from '@repo/design-tokens';

export const POLL_STYLES = `
.ballot { display: grid; gap: 12px; padding: 0; border: 0 }
.ballot legend { padding: 0; margin-bottom: 12px }
.ballot legend h2 { margin-bottom: 4px }
.ballot h3 { margin-bottom: 6px; font-size: 14px; font-weight: 600 }
.choices { display: grid; gap: 8px }
.choice { display: flex; align-items: center; gap: 12px; min-height: 50px; padding: 6px 14px; border: 1px solid var(--border); border-radius: ${RADIUS.control}px; background: var(--surface); font-weight: 600; font-variant-numeric: tabular-nums; cursor: pointer }
.choice input { appearance: none; flex: none; display: grid; place-content: center; width: 22px; height: 22px; border: 2px solid var(--textMuted); border-radius: 7px; outline: 0; cursor: inherit }
.choice input[type=radio] { border-radius: 50% }
.choice input:checked { border-color: var(--accent); background: var(--accent) }
.choice input:checked::before { content: ''; width: 4px; height: 9px; border: solid var(--onAccent); border-width: 0 2px 2px 0; transform: translateY(-1px) rotate(45deg) }
.choice small { flex: none; margin-left: auto; font-size: 13px; font-weight: 500 }
.choice:hover { border-color: var(--accent) }
.choice:has(:checked) { border-color: var(--accent); background: var(--accentSoft); color: var(--accent) }
.choice:has(:focus-visible) { outline: 2px solid var(--accent); outline-offset: 2px }
.choice:has(:disabled) { border-color: transparent; background: var(--fill); color: var(--textMuted); cursor: not-allowed }
.ballot + h2 { margin-top: 12px }
`;
