import { RunStore } from '../../src/context/RunStore';
import { WriteQueue } from '../../src/context/WriteQueue';
import { buildRun, readStoredValue } from '../support';
import { rejectWrites } from '../support/faultInjection';

test('a run that Retry saves after a newer one is stored behind it', async () => {
    const writeQueue = new WriteQueue();
    const runStore = new RunStore(writeQueue, []);
    const [olderRun, newerRun] = [buildRun({ id: 'older' }), buildRun({ id: 'newer' })];
    const allowWrites = rejectWrites(/./);
    runStore.finishRun(olderRun, []);
    await writeQueue.waitUntilIdle();
    allowWrites();
    runStore.finishRun(newerRun, []);

    await runStore.saveResult(olderRun);

    expect(await readStoredValue('runs')).toEqual([newerRun, olderRun]);
});
