export {
    buildArea,
    buildAreaAt,
    buildAreas,
    buildRun,
    buildSamples,
    convertToDisplayRect,
    DEFAULT_REGION,
} from '../../dev/builders';
export { createDisplayGeometry, getCurrentEpochDay } from '../../dev/fake/deviceState';
export { renderApp } from './renderApp';
export { advanceTime, pressBack, readStoredValue } from './system';
