import { runQuickAction } from '../../src/commands/runQuickAction';
import { buildField, buildQuickAction } from '../support/builders';
import { buildRecords } from '../support/buildRecords';
import { createTestContext } from '../support/createTestContext';

const runPreset = async ({ activityId = 'coffee', fieldProperties }) => {
  const quickAction = buildQuickAction({
    activityId,
    presetValues: { amount: 240 },
  });
  const testContext = await createTestContext({
    records: buildRecords({
      fields: [buildField(fieldProperties)],
      quickActions: [quickAction],
    }),
  });
  await testContext.runCommand(runQuickAction, {
    quickActionId: quickAction.id,
  });
  return testContext.listEntries();
};

describe('runQuickAction', () => {
  it.each([
    ['coffee', { kind: 'moment', state: 'stopped' }],
    ['deep-work', { kind: 'timed', state: 'running' }],
  ])('logs %s with its presets as %j', async (activityId, expected) => {
    expect(await runPreset({ activityId })).toMatchObject([
      { ...expected, values: { amount: 240 } },
    ]);
  });

  it.each([
    ['narrowed', { max: 100 }],
    ['archived', { archivedAt: 1 }],
  ])(
    'omits the preset of a field that was %s',
    async (_name, fieldProperties) => {
      const [entry] = await runPreset({ fieldProperties });

      expect(entry.values).toEqual({});
    },
  );
});
