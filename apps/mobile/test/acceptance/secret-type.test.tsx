import { endpoints } from '@repo/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { createMeetingType, pressButton, renderApp, server } from '../support/render-app';

async function fetchPageText(url) {
  return (await fetch(url)).text();
}

describe('Secret type', () => {
  test('a type that is made secret leaves the public profile, and its token link opens it', async () => {
    const account = await server.createAccount();
    await createMeetingType(account, { name: 'Intro call' });
    const { id } = await createMeetingType(account, { name: 'Board review' });
    const device = await renderApp({ account, path: `/meeting-types/${id}/edit` });

    fireEvent(await screen.findByLabelText('Secret'), 'valueChange', true);
    await pressButton('Save');
    await pressButton('Copy link');

    await screen.findByText('Link copied');
    const profileText = await fetchPageText(account.profileUrl);
    expect(profileText).toContain('Intro call');
    expect(profileText).not.toContain('Board review');
    expect(await fetchPageText(device.state.clipboardText)).toContain('Board review');
  });

  test('after "Regenerate link" the old link is not found and the new one opens', async () => {
    const account = await server.createAccount();
    const { id, url: oldUrl } = await createMeetingType(account, { name: 'Board review', secret: true });
    const device = await renderApp({ account, path: `/meeting-types/${id}/edit` });

    await pressButton('Regenerate link');

    await screen.findByText('New link ready');
    const { url: newUrl } = await account.call(endpoints.getMeetingType, { params: { id } });
    expect(device.state.confirmations).toMatchObject([{ title: 'Regenerate the secret link?' }]);
    expect(await fetchPageText(oldUrl)).toContain('Page not found');
    expect(await fetchPageText(newUrl)).toContain('Board review');
  });
});
