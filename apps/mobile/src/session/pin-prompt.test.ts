import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, stubRoute, withholdResponse } from '../../test/api-stub.ts';
import { confirmTransfer, enterPin, findButton } from '../../test/app-driver.tsx';
import { PIN } from '../../test/records.ts';
import { startApp } from '../../test/start-app.ts';

/** Android sends its back button to the open modal. */
function pressAndroidBack() {
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  return fireEvent(modal, 'requestClose');
}

beforeEach(async () => {
  await startApp();
  await confirmTransfer('@carlos', '4');
});

it('returns to Review when Android’s back button is pressed before the PIN', async () => {
  await screen.findByTestId('pin-prompt');

  await pressAndroidBack();

  await waitFor(() => expect(screen.queryAllByTestId('pin-prompt').length).toBe(0));
  expect(await findButton('Confirm and send')).toBeOnTheScreen();
});

it('ignores Android’s back button while the payment is in flight', async () => {
  const transferRoute = stubRoute('POST', '/transfers', withholdResponse);
  await enterPin(PIN);
  await waitFor(() => expect(transferRoute).toHaveBeenCalled());

  await pressAndroidBack();

  expect(screen.getByTestId('pin-prompt')).toBeOnTheScreen();
});

it('ignores Android’s back button while the id of a rejected payment is being voided', async () => {
  stubRoute('POST', '/transfers', () => buildErrorResponse('insufficient_balance'));
  const resolveRoute = stubRoute('POST', '/transactions/:id/resolve', withholdResponse);
  await enterPin(PIN);
  await waitFor(() => expect(resolveRoute).toHaveBeenCalled());

  await pressAndroidBack();

  expect(screen.getByTestId('pin-prompt')).toBeOnTheScreen();
});
