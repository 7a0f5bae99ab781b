import { deleteAllData } from '@UseCases/Data/deleteAllData';
import { listBlocks } from '@UseCases/Plan/readSchedule';
import * as fc from 'fast-check';

import { type TestContext, TODAY } from '../../support/createTestContext';
import { actionsArbitrary, applyActions, type UserAction } from '../../support/dataActions';
import {
  createPopulatedContext,
  readStoredData,
  readTransferableData,
} from '../../support/dataRecords';
import { exportFile, importFile, type PickedFile } from '../../support/dataTransfer';

const PARAMETERS = { seed: 20270112, numRuns: 15 };

async function createUsedContext(actions: UserAction[], idPrefix: string) {
  const context = await createPopulatedContext({ idPrefix });
  await applyActions(context, actions);
  return context;
}

test('export, delete all and import restore every record and image', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const context = await createUsedContext(actions, 'old');
    const expected = readTransferableData(context);
    const file = await exportFile(context);
    await deleteAllData(context);

    await importFile(context, file);

    expect(readTransferableData(context)).toEqual(expected);
  });
  await fc.assert(property, PARAMETERS);
});

describe('merging two phones that were both in use', () => {
  function assertAfterMerge(
    check: (context: TestContext, file: PickedFile) => Promise<void> | void,
  ) {
    const property = fc.asyncProperty(
      actionsArbitrary,
      actionsArbitrary,
      async (oldActions, newActions) => {
        const oldContext = await createUsedContext(oldActions, 'old');
        const context = await createUsedContext(newActions, 'new');
        context.clock.advanceMs(
          Math.max(0, oldContext.clock.getNowMs() - context.clock.getNowMs()),
        );
        const file = await exportFile(oldContext);
        await importFile(context, file);
        await check(context, file);
      },
    );
    return fc.assert(property, PARAMETERS);
  }

  test('a second import adds nothing', () =>
    assertAfterMerge(async (context, file) => {
      const expected = readStoredData(context);

      const { addedCount } = await importFile(context, file);

      expect(addedCount).toBe(0);
      expect(readStoredData(context)).toEqual(expected);
    }));

  test('no blocks overlap', () =>
    assertAfterMerge((context) => {
      const blocks = listBlocks(context, { firstDate: TODAY, lastDate: '2027-03-20' });

      expect(blocks.slice(1).filter(({ start }, index) => start < blocks[index].end)).toEqual([]);
    }));
});
