import { screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { pressControl } from '../../../test/app-driver.tsx';
import { BUSINESS, openBusinessTab } from '../../../test/business-stubs.ts';
import { buildPage } from '../../../test/records.ts';

async function openPoster() {
  const { services } = await openBusinessTab();
  await pressControl('Counter poster');
  return services.documents;
}

it('prints a business name that contains markup as text', async () => {
  stubRoute('GET', '/businesses', () => buildPage([{ ...BUSINESS, displayName: '<b>Pan</b> & Café' }]));
  const { printPdf } = await openPoster();

  await pressControl('Print');

  await waitFor(() =>
    expect(printPdf).toHaveBeenCalledWith(expect.stringContaining('&lt;b&gt;Pan&lt;/b&gt; &amp; Café')),
  );
});

it('reports a poster that cannot be shared', async () => {
  const { sharePdf } = await openPoster();
  sharePdf.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Share PDF');

  expect(await screen.findByRole('alert')).toHaveTextContent('We couldn’t create the poster. Try again.');
});
