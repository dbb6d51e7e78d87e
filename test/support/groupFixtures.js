import { saveGroup } from '../../src/commands/saveGroup';
import { readCatalog } from '../../src/database/catalogRepository';
import { createGroupDraft } from '../../src/domain/groupDraft';
import { BASIC_CATALOG, buildField, buildQuickAction } from './builders';

/** BASIC_CATALOG with a number field, a choice field and a preset for each. */
export const FULL_CATALOG = {
  ...BASIC_CATALOG,
  fields: [
    buildField({ unit: 'ml', min: 0, max: 2000 }),
    buildField({
      id: 'where',
      kind: 'choice',
      label: 'Where',
      sortOrder: 1,
      options: [
        { id: 1, label: 'Home', archivedAt: null },
        { id: 2, label: 'Café', archivedAt: null },
      ],
    }),
  ],
  quickActions: [buildQuickAction({ presetValues: { amount: 240, where: 2 } })],
};

export const listGroups = async testContext => {
  const { groups } = await testContext.readDatabase(({ transaction }) =>
    readCatalog(transaction),
  );
  return groups;
};

/** Saves the first stored group with `changes`, and resolves to it as stored. */
export const saveGroupChanges = async (testContext, changes) => {
  const [group] = await listGroups(testContext);
  await testContext.runCommand(saveGroup, {
    ...createGroupDraft(group),
    ...changes,
  });
  return (await listGroups(testContext))[0];
};
