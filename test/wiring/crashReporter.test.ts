import { createCrashReporter } from '@/services/adapters/crashReporter';

test('a report holds frames and no message, is sent once, and needs an account', async () => {
  const call = jest.fn();
  const reporter = createCrashReporter(async () => ({ functions: { call } }));
  const error = new TypeError('Bad label\n    at the secret gym:1:2');
  await reporter.record(error);
  expect(call).not.toHaveBeenCalled();

  reporter.setUser('ada');
  await reporter.record(error);
  await reporter.record(error);
  expect(call.mock.calls).toMatchObject([['reportCrash', { name: 'TypeError' }]]);
  expect(call.mock.calls[0][1].frames[0]).toContain('crashReporter.test');
  expect(JSON.stringify(call.mock.calls)).not.toMatch(/label|secret/);
});
