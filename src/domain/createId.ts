import { v4 as createUuid } from 'uuid';

/** Hermes has no `crypto`, and these ids are local and not secret, so `Math.random` supplies the bytes. */
export function createId(): string {
    return createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256)) });
}
