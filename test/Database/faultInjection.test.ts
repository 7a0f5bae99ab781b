import { readAllTables } from '@Database/allTables';
import { attemptAsync } from 'es-toolkit';

import { createPopulatedContext, readStoredData } from '../support/dataRecords';
import { WRITE_SCENARIOS } from '../support/dataWrites';

/** Fails one statement of a run, unless the run has committed before it. */
function createFaultInjector() {
  const state = { failingIndex: -1, statementCount: 0, hasFailed: false, hasCommitted: false };
  return {
    state,
    startRun: (failingIndex: number) =>
      Object.assign(state, {
        failingIndex,
        statementCount: 0,
        hasFailed: false,
        hasCommitted: false,
      }),
    onStatement(statement: string) {
      const isTarget = state.statementCount === state.failingIndex && !state.hasCommitted;
      state.statementCount += 1;
      if (isTarget) {
        state.hasFailed = true;
        throw new Error(`Injected fault in statement: ${statement}`);
      }
      if (statement === 'commit') state.hasCommitted = true;
    },
  };
}

async function arrangeScenario(name: string, onStatement: (statement: string) => void) {
  const context = await createPopulatedContext({ onStatement });
  const runUseCase = await WRITE_SCENARIOS[name](context, readAllTables(context.database));
  return { context, runUseCase };
}

describe.each(Object.keys(WRITE_SCENARIOS))('%s', (name) => {
  test('changes nothing when any one statement fails, and succeeds afterwards', async () => {
    const injector = createFaultInjector();
    const { context, runUseCase } = await arrangeScenario(name, injector.onStatement);
    const dataBefore = readStoredData(context);

    for (let failingIndex = 0; ; failingIndex += 1) {
      injector.startRun(failingIndex);
      const [error] = await attemptAsync(async () => runUseCase());
      if (!injector.state.hasFailed) {
        expect(error).toBeNull();
        break;
      }
      expect({ failingIndex, ...readStoredData(context) }).toEqual({ failingIndex, ...dataBefore });
    }

    expect(readStoredData(context)).not.toEqual(dataBefore);
  });

  test('writes in a single transaction', async () => {
    const keywords: string[] = [];
    const { runUseCase } = await arrangeScenario(name, (statement) =>
      keywords.push(statement.split(' ')[0]),
    );
    keywords.length = 0;

    await runUseCase();

    const writeKeywords = keywords.filter((keyword) => keyword !== 'select');
    expect(writeKeywords.join(' ')).toMatch(/^begin( insert| update| delete| PRAGMA)+ commit$/);
  });
});
