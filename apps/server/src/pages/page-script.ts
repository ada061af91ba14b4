/**
 * The only script of the public pages, which also work without it. It reloads a page that has a time zone selector
 * in the visitor's zone, and submits that selector on change. A closed selector fires `change` for each key press,
 * so keyboard input shows the Apply button instead.
 */
export const PAGE_SCRIPT = `
const select = document.querySelector('select[name=tz]');
if (select) {
  const url = new URL(location.href);
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!url.searchParams.has('tz') && timeZone && timeZone !== select.value) {
    url.searchParams.set('tz', timeZone);
    location.replace(url);
  }
  const applyButton = select.form.querySelector('button');
  applyButton.hidden = true;
  let isKeyboardInput = false;
  select.addEventListener('keydown', () => (isKeyboardInput = true));
  select.addEventListener('pointerdown', () => (isKeyboardInput = false));
  select.addEventListener('change', () => {
    if (isKeyboardInput) applyButton.hidden = false;
    else select.form.submit();
  });
}`;
