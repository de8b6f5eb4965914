import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { fillField, findButton, pressControl } from '../../../test/app-driver.tsx';
import { openBusinessTab, TERMINAL } from '../../../test/business-stubs.ts';
import { buildPage } from '../../../test/records.ts';

async function openTerminalActions(terminalFields) {
  stubRoute('GET', '/terminals', () => buildPage([{ ...TERMINAL, ...terminalFields }]));
  const updateTerminal = stubRoute('PATCH', '/terminals/terminal-id', ({ body }) => {
    const terminal = { ...TERMINAL, ...terminalFields, ...body };
    stubRoute('GET', '/terminals', () => buildPage(terminal.status === 'removed' ? [] : [terminal]));
    return terminal;
  });
  const app = await openBusinessTab();
  await pressControl(/^Counter, /);
  return { ...app, updateTerminal };
}

it('offers to reactivate a terminal after its suspension', async () => {
  await openTerminalActions();

  await pressControl('Suspend terminal');

  expect(await findButton('Reactivate terminal')).toBeOnTheScreen();
});

it('reassigns a terminal by name and phone', async () => {
  const { updateTerminal } = await openTerminalActions();
  await pressControl('Assign to someone else');
  await fillField('Employee’s name', 'Diego');
  await fillField('Employee’s phone number', '7012-3456');

  await pressControl('Send invite');

  await findButton(/^Counter, Diego/);
  expect(updateTerminal.mock.lastCall[0].body).toEqual({ employeeName: 'Diego', employeePhone: '+50370123456' });
});

it('sends an invite again only once', async () => {
  const { updateTerminal } = await openTerminalActions({ status: 'invited' });
  await pressControl('Send invite again');

  await pressControl('Invite sent');

  await findButton('Invite sent');
  expect(updateTerminal).toHaveBeenCalledTimes(1);
});

it('offers an assignment instead of a suspension for an unassigned terminal', async () => {
  await openTerminalActions({ status: 'unassigned', employeeName: null, employeePhone: null });

  await findButton('Assign an employee');
  expect(screen.queryByLabelText('Suspend terminal')).toBeNull();
});

it('removes a terminal', async () => {
  await openTerminalActions();

  await pressControl('Remove terminal');

  expect(await screen.findByText('Add terminal')).toBeOnTheScreen();
});

it('keeps a terminal whose removal is not confirmed', async () => {
  const { services, updateTerminal } = await openTerminalActions();
  services.alerts.requestConfirmation.mockResolvedValue(false);

  await pressControl('Remove terminal');

  expect(updateTerminal).not.toHaveBeenCalled();
});
