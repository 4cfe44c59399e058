import * as Sentry from '@sentry/react-native';
import { reportCrash, startCrashReports, tagCrashReports } from '../../src/services/crash';
import { scrubEvent } from '../../src/services/crash/scrubEvent';

const scrubbed = (value) =>
  scrubEvent({ exception: { values: [{ value }] } }).exception.values[0].value;

test.each([
  [
    "Cannot read properties of null (reading 'label')",
    "Cannot read properties of null (reading 'label')",
  ],
  ["Property 'plan' doesn't exist", "Property 'plan' doesn't exist"],
  ['Unexpected token, "The caretaker" is not valid JSON', 'Unexpected token, … is not valid JSON'],
  ["No such product: 'caretaker's mastic'", 'No such product: …'],
  ['Refused {note: caretaker}', 'Refused …'],
  ['No account for technician@example.com', 'No account for …'],
  ['Failed at https://field.example/invite?token=abc', 'Failed at https://field.example/invite…'],
  ['Cannot draw data:image/jpeg;base64,AAAA', 'Cannot draw …'],
])('the message %j is sent as %j', (message, sent) => {
  expect(scrubbed(message)).toBe(sent);
});

test('Sentry starts only with a DSN, and learns only the id and role', async () => {
  await tagCrashReports({
    id: 'u1',
    role: 'technician',
    name: 'First Technician',
    email: 'technician@example.com',
  });
  await startCrashReports({ dsn: null });
  await reportCrash(new Error('unheard'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();

  await startCrashReports({ dsn: 'https://key@sentry.example/1' });
  expect(Sentry.init.mock.calls[0][0]).toMatchObject({ beforeSend: scrubEvent, maxBreadcrumbs: 0 });
  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'u1' });
  expect(Sentry.setTag).toHaveBeenLastCalledWith('role', 'technician');

  await tagCrashReports(null);
  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});
