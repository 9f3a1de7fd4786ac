import * as Sentry from '@sentry/react-native';

/**
 * Reduces an event to error types, code locations and device facts. Messages are dropped whole:
 * those of the database, the file system and parsers quote their input, which can be a note.
 */
function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, logentry, extra, request, user, breadcrumbs, server_name, ...safeFields } =
    event;
  const { app, os, device, trace } = event.contexts ?? {};
  return {
    ...safeFields,
    // A device's name is usually its owner's.
    contexts: { app, os, trace, device: { model: device?.model, arch: device?.arch } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism,
        stacktrace,
      })),
    },
  };
}

export function initializeSentry(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Touch, console and request breadcrumbs can hold note text or PIN digits. `beforeSend` does
    // not see native crashes, so none are collected in the first place.
    maxBreadcrumbs: 0,
    beforeSend: removeUserContent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
