import { createId } from '../../src/domain/createId';

test('createId returns a version 4 UUID without crypto, as on Hermes', () => {
    delete globalThis.crypto;

    expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
