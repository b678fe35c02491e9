export { buildArea, buildAreas, buildRun, buildSamples } from '../../dev/builders';
export { createDisplayGeometry, getCurrentEpochDay } from '../../dev/fake/deviceState';
export { renderApp } from './renderApp';
export { advanceTime, pressBack, readStoredValue } from './system';
