import { test } from '../support/fixtures.ts';

async function openHistory(app, user) {
  await app.openApp(user);
  await app.pressControl(app.t('history.title'), 'tab');
}

test('content', async ({ app, demoUser }) => {
  const { t } = app;
  await openHistory(app, demoUser);
  await app.waitForText('Luz y agua');
  await app.captureScreen('history');

  await app.pressControl(t('history.filterNames.type'));
  await app.captureScreen('history-filter-sheet');
  await app.pressControl(t('history.filterValues.conversions'), 'radio');
  await app.waitForText(t('convert.directions.btcToUsd'));
  await app.captureScreen('history-filtered');

  await app.pressControl(new RegExp(`^${t('convert.directions.btcToUsd')}`));
  await app.captureScreen('transaction-conversion');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('history.filterNames.period'));
  await app.pressControl(t('history.filterValues.today'), 'radio');
  await app.waitForText(t('history.noMatchesTitle'));
  await app.captureScreen('history-no-matches');
});

test('empty', async ({ app, backend }) => {
  await openHistory(app, await backend.createUser());
  await app.waitForText(app.t('history.receiveMoney'));
  await app.captureScreen('history-empty');
});

test('loading, then failed', async ({ app, demoUser }) => {
  const failure = Promise.withResolvers();
  await app.interceptRequests('/transactions', (route) => failure.promise.then(() => route.abort()));
  await openHistory(app, demoUser);
  await app.captureScreen('history-loading');

  failure.resolve();
  await app.waitForText(app.t('common.networkError'));
  await app.captureScreen('history-failed');
});
