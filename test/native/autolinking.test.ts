import { runTool } from './project';

async function linkedModules(platform: 'android' | 'apple'): Promise<Record<string, unknown>> {
  const output = await runTool('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return Object.fromEntries(modules.map((linked) => [linked.packageName, linked]));
}

test('Android links both modules and the lock screen listener', async () => {
  const linked = await linkedModules('android');

  expect(linked['system-alarm']).toMatchObject({
    projects: [
      {
        modules: [{ classifier: 'app.twinbell.systemalarm.SystemAlarmModule' }],
        packages: ['app.twinbell.systemalarm.SystemAlarmPackage'],
      },
    ],
  });
  expect(linked['store-billing']).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.twinbell.storebilling.StoreBillingModule' }] }],
  });
});

test('iOS links both modules', async () => {
  const linked = await linkedModules('apple');

  expect(linked['system-alarm']).toMatchObject({
    pods: [{ podName: 'SystemAlarm' }],
    modules: [{ class: 'SystemAlarmModule' }],
  });
  expect(linked['store-billing']).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});
