// The Kotlin tests accept and produce these same payloads.
import * as v from 'valibot';
import payloads from '../../fixtures/bridge.json';
import nativeStore from '../../fixtures/native-store-v1.json';
import { BlockAreaSchema } from '../../src/domain/blockArea';
import { DisplayGeometrySchema } from '../../src/domain/displayGeometry';
import { DEFAULT_SETTINGS, getServiceSettings, SettingsSchema } from '../../src/domain/settings';

describe.each([
    ['the applyAreas payload', payloads.applyAreas],
    ['the version 1 native store', nativeStore.areas.value],
])('%s', (_name, { areas, displayGeometry }) => {
    test('has exactly the fields of valid areas', () => {
        expect(v.parse(v.array(BlockAreaSchema), areas)).toEqual(areas);
    });

    test('has exactly the fields of a valid geometry', () => {
        expect(v.parse(DisplayGeometrySchema, displayGeometry)).toEqual(displayGeometry);
    });
});

test('the applySettings payload has exactly the service settings', () => {
    const settings = v.parse(SettingsSchema, { ...DEFAULT_SETTINGS, ...payloads.applySettings });

    expect(getServiceSettings(settings)).toEqual(payloads.applySettings);
});

test('the initial native status equals the cached defaults', () => {
    const { blockingState, floatingX, floatingY } = DEFAULT_SETTINGS;

    expect(payloads.initialStatus).toMatchObject({ state: blockingState, floatingX, floatingY });
});
