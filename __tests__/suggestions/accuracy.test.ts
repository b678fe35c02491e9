import { DEVELOPMENT_FAULTS } from '../../benchmarks/suggestions/developmentFaults';
import { HOLDOUT_FAULTS } from '../../benchmarks/suggestions/holdoutFaults';
import { getMeanScore, runTrials, type Trial } from '../../benchmarks/suggestions/scoring';

describe.each([
    ['development', DEVELOPMENT_FAULTS],
    ['holdout', HOLDOUT_FAULTS],
])('on the %s faults, the fitted list', (_, factories) => {
    let trials: Trial[];

    beforeAll(() => {
        trials = runTrials(factories, 15, 7);
    });

    test("misses at most 0.07 times the grid's share of later touches", () => {
        expect(getMeanScore(trials, 'fitted').missRate / getMeanScore(trials, 'grid').missRate).toBeLessThanOrEqual(
            0.07,
        );
    });

    test("takes at most 0.57 times the grid's share of the screen", () => {
        expect(
            getMeanScore(trials, 'fitted').screenShare / getMeanScore(trials, 'grid').screenShare,
        ).toBeLessThanOrEqual(0.57);
    });

    test.each(Object.keys(factories))('misses at most 3%% for the shape "%s"', shape => {
        const shapeTrials = trials.filter(trial => trial.shape === shape);
        expect(getMeanScore(shapeTrials, 'fitted').missRate).toBeLessThanOrEqual(0.03);
    });
});
