import { getCollection } from '@functions/core/collections';
import { deferError, readDocument, runTransaction } from '@functions/core/transaction';
import { GrpcStatus } from 'firebase-admin/firestore';

const documents = getCollection('testDocuments');

describe('readDocument', () => {
  it('sends the reads of one tick in one request', async () => {
    const references = [await documents.add({ value: 1 }), documents.doc()];
    let getAll;

    const results = await runTransaction((transaction) => {
      getAll = jest.spyOn(transaction, 'getAll');
      return Promise.all(references.map((reference) => readDocument(transaction, reference)));
    });

    expect(results).toEqual([{ value: 1 }, undefined]);
    expect(getAll).toHaveBeenCalledTimes(1);
  });

  it('reads the current document when the transaction is retried', async () => {
    const reference = await documents.add({ value: 1 });
    let concurrentWrite;

    const result = await runTransaction(async (transaction) => {
      await concurrentWrite;
      const document = await readDocument(transaction, reference);
      if (concurrentWrite) return document;
      concurrentWrite = reference.set({ value: 2 });
      throw Object.assign(new Error('Contention'), { code: GrpcStatus.ABORTED });
    });

    expect(result).toEqual({ value: 2 });
  });

  it('rejects a read that is still queued when the transaction fails', async () => {
    let queuedRead;

    const result = runTransaction((transaction) => {
      queuedRead = readDocument(transaction, documents.doc());
      return Promise.all([queuedRead, Promise.reject(new Error('Refused'))]);
    });

    await expect(result).rejects.toThrow('Refused');
    await expect(queuedRead).rejects.toThrow('The transaction ended');
  });
});

describe('deferError', () => {
  it('throws the error of the preparation only when its write runs', async () => {
    const write = await deferError(Promise.reject(new Error('Refused')));

    expect(write).toThrow('Refused');
  });
});
