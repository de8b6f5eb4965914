import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, dropConnection, stubRoute, withholdResponse } from '../../../test/api-stub.ts';
import { enterPin, fillField, findButton, pressControl, pressControls } from '../../../test/app-driver.tsx';
import { buildUser, PIN } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';

function startAtStep(nextStep, options) {
  stubRoute('GET', '/auth/session', () => ({ nextStep }));
  return startApp({ session: { nextStep }, ...options });
}

async function submitPhone() {
  const app = await startApp({ session: null });
  await pressControl('Continue with phone number');
  await fillField('Phone number', '7012-3456');
  await pressControl('Send code');
  return app;
}

async function submitDetails(nationalId = '123456784') {
  await fillField('Full name', ' Ana  Mejía ');
  await fillField('ID number (DUI)', nationalId);
  await fillField(/^Date of birth/, '03041991');
  await pressControl('Continue');
}

describe('signing in', () => {
  it('follows the device’s language', async () => {
    await startApp({ session: null, languageTags: ['es-MX'] });

    expect(await findButton('Continuar con mi teléfono')).toBeOnTheScreen();
  });

  it('asks for a retry when the server is unreachable', async () => {
    stubRoute('POST', '/auth/code', dropConnection);

    await submitPhone();

    expect(await screen.findByText("Can't sign in, retry")).toBeOnTheScreen();
  });

  it('offers a new code after 30 seconds', async () => {
    stubRoute('POST', '/auth/code', () => ({}));
    const { device } = await submitPhone();
    await screen.findByText('You can ask for a new code in 0:30');

    device.advanceClock(30);

    expect(await findButton('Send a new code')).toBeOnTheScreen();
  });

  it('offers a new code at once after a request for one has failed', async () => {
    stubRoute('POST', '/auth/code', () => ({}));
    const { device } = await submitPhone();
    await screen.findByText('You can ask for a new code in 0:30');
    device.advanceClock(30);
    stubRoute('POST', '/auth/code', dropConnection);

    await pressControl('Send a new code');

    await screen.findByText("Can't sign in, retry");
    expect(await findButton('Send a new code')).toBeOnTheScreen();
  });

  it('ignores the return key while the code is being sent', async () => {
    const codeRoute = stubRoute('POST', '/auth/code', withholdResponse);
    await submitPhone();
    await screen.findByRole('button', { name: 'Send code', busy: true });

    await fireEvent(screen.getByLabelText('Phone number'), 'submitEditing');

    // This later response shows that the stub has received every earlier request.
    await pressControl('Get help');
    await findButton(/^Email us/);
    expect(codeRoute).toHaveBeenCalledTimes(1);
  });

  it('submits a pasted code without another tap', async () => {
    stubRoute('POST', '/auth/code', () => ({}));
    stubRoute('GET', '/auth/session', () => ({ nextStep: 'unlock' }));
    const verifyRoute = stubRoute('POST', '/auth/verify', () => ({ token: 'token', nextStep: 'unlock' }));
    await submitPhone();

    await fillField('6-digit code', '482 917');

    await screen.findByText('Enter your PIN');
    expect(verifyRoute.mock.calls).toMatchObject([[{ body: { phone: '+50370123456', code: '482917' } }]]);
  });

  it('opens Home when the offer of biometrics is closed', async () => {
    stubRoute('POST', '/auth/unlock', () => ({}));
    await startAtStep('unlock', { biometricType: 'fingerprint' });
    await enterPin(PIN);

    await pressControl('Close');

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });

  it('stores the server’s token when biometrics are accepted', async () => {
    stubRoute('POST', '/auth/unlock', () => ({}));
    stubRoute('POST', '/auth/biometrics', () => ({ biometricToken: 'issued-token' }));
    const { services } = await startAtStep('unlock', { biometricType: 'fingerprint' });
    await enterPin(PIN);

    await pressControl('Use fingerprint');

    await screen.findByText('No activity yet');
    expect(await services.biometrics.readToken()).toBe('issued-token');
  });
});

describe('Identity', () => {
  it('submits normalized details with both photos', async () => {
    const kycRoute = stubRoute('POST', '/kyc', () => ({}));
    await startAtStep('identity');
    await submitDetails();
    await pressControl('Upload instead');
    await pressControl('Continue');
    await pressControl('Take photo');

    await pressControl('Send for review');

    await screen.findByText('Create your PIN');
    const photos = { idPhoto: btoa('library photo'), selfie: btoa('camera photo') };
    expect(kycRoute.mock.lastCall[0].body).toEqual({
      fullName: 'Ana Mejía',
      nationalId: '12345678-4',
      dob: '1991-04-03',
      ...photos,
    });
  });

  it('clears the error about a photo when that photo is replaced', async () => {
    stubRoute('POST', '/kyc', () => buildErrorResponse('invalid_photo'));
    await startAtStep('identity');
    await submitDetails();
    await pressControls('Take photo', 'Continue', 'Take photo', 'Send for review');
    await screen.findByText(/^We couldn’t read that photo/);

    await pressControls('Use another photo', 'Take photo');

    await findButton('Send for review');
    expect(screen.queryByText(/^We couldn’t read that photo/)).toBeNull();
  });

  it('flags a wrong check digit', async () => {
    await startAtStep('identity');

    await submitDetails('12345678-5');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That ID number isn’t valid/);
  });

  it('suggests an upload when the camera is denied', async () => {
    const { services } = await startAtStep('identity');
    services.camera.getResponse.mockReturnValue('denied');
    await submitDetails();

    await pressControl('Take photo');

    expect(await screen.findByText(/Upload a photo, or turn it on in Settings/)).toBeOnTheScreen();
  });
});

describe('Identity after a rejection', () => {
  async function reviewRejectedDetails() {
    stubRoute('GET', '/me', () => buildUser({ kycStatus: 'rejected', kycRejectionReason: 'unreadablePhoto' }));
    stubRoute('GET', '/me/details', () => ({ fullName: 'Ana Mejía', nationalId: '12345678-4', dob: '1991-04-03' }));
    await startApp();
    await pressControls('Profile', 'Personal details');
    await screen.findByText('12345678-4');
    await pressControls('Identity, Not verified', 'Send my ID again');
  }

  it('starts with the rejected details', async () => {
    await reviewRejectedDetails();

    expect(await screen.findByLabelText(/^Date of birth \(/)).toHaveDisplayValue('03/04/1991');
  });

  it('shows the review when an earlier attempt was already received', async () => {
    stubRoute('POST', '/kyc', () => buildErrorResponse('kyc_already_submitted'));
    await reviewRejectedDetails();
    await pressControls('Continue', 'Take photo', 'Continue', 'Take photo');
    stubRoute('GET', '/me', () => buildUser({ kycStatus: 'pending' }));

    await pressControl('Send for review');

    expect(await screen.findByText('Our team is checking')).toBeOnTheScreen();
  });
});

describe('Set PIN', () => {
  it('starts again when the two entries differ', async () => {
    await startAtStep('setPin');

    await enterPin('802461');
    await enterPin('802462');

    expect(await screen.findByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
  });

  it('reaches Home when the PIN was saved but the response was lost', async () => {
    stubRoute('POST', '/auth/pin', dropConnection);
    await startAtStep('setPin');
    await enterPin('802461');
    stubRoute('GET', '/auth/session', () => ({ nextStep: 'home' }));

    await enterPin('802461');

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });
});
