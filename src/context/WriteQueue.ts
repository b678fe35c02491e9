/** Runs writes one at a time, in call order. All stores share one queue. */
export class WriteQueue {
    private tail: Promise<unknown> = Promise.resolve();
    private isClosed = false;

    /** Settles with the outcome of `write`. A rejection does not affect later writes. */
    enqueueWrite(write: () => Promise<void>): Promise<void> {
        const result = this.tail.then(() => (this.isClosed ? undefined : write()));
        this.tail = Promise.allSettled([result]);
        return result;
    }

    /** Resolves to whether `write` succeeded, and never rejects. */
    tryWrite(write: () => Promise<void>): Promise<boolean> {
        return this.enqueueWrite(write).then(
            () => true,
            () => false,
        );
    }

    /** Resolves when no write is running or waiting, including those enqueued in the meantime. */
    async waitUntilIdle(): Promise<void> {
        let settledTail;
        while (settledTail !== this.tail) {
            settledTail = this.tail;
            await settledTail;
        }
    }

    /** Drops every later write once `write` succeeds, so that none can bring deleted data back. */
    enqueueFinalWrite(write: () => Promise<void>): Promise<void> {
        return this.enqueueWrite(async () => {
            await write();
            this.isClosed = true;
        });
    }
}
