import * as Sentry from '@sentry/react-native';

import { initializeSentry, reportError } from '../../lib/sentry';

const DSN = 'https://key@sentry.invalid/1';
const NOTE = 'my private note';

function getOptions() {
  initializeSentry(DSN);
  return jest.mocked(Sentry.init).mock.calls[0][0];
}

it.each([undefined, ''])('stays off when the DSN is %p', (dsn) => {
  initializeSentry(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('collects no breadcrumbs, screenshots, view hierarchy or personal data', () => {
  expect(getOptions()).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
  });
});

it('removes every field that can quote a student', () => {
  const event = getOptions().beforeSend({
    message: NOTE,
    logentry: { message: NOTE },
    extra: { __serialized__: { body: NOTE } },
    request: { data: NOTE },
    user: { username: NOTE },
    breadcrumbs: [{ message: NOTE }],
    contexts: { device: { name: NOTE }, ValiError: { issues: [NOTE] } },
    exception: { values: [{ type: 'Error', value: `Failed query, params: ${NOTE}` }] },
  });

  expect(JSON.stringify(event)).not.toContain(NOTE);
});

it('keeps the error type, its stack trace and the phone model', () => {
  const stacktrace = { frames: [{ function: 'saveBlock', lineno: 12 }] };

  const event = getOptions().beforeSend({
    contexts: { device: { model: 'Pixel 8' } },
    exception: { values: [{ type: 'TypeError', value: NOTE, stacktrace }] },
  });

  expect(event).toEqual({
    contexts: { device: { model: 'Pixel 8' } },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});

it('passes a reported error to Sentry', () => {
  const error = new Error('render failed');

  reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
