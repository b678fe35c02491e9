import { exceedsMaxCoverage } from '../areaLimits';
import {
    containsPoint,
    getBoundingRect,
    getRectArea,
    getUnionArea,
    normalizePoint,
    type Point,
    type Rect,
    scaleRect,
    type Size,
} from '../geometry';
import { coverCluster, type FitContext, getMaxRectCount } from './clusterCover';
import { findClusters } from './clustering';
import type { Contact } from './contacts';
import { type EvidencePoint, getEvidencePoints } from './evidencePoints';
import { MISS_COST } from './margins';
import { compareTouchCounts, countPointsByRect } from './pointCoverage';
import { MAX_SUGGESTION_COUNT, type SuggestedRect } from './suggestionTypes';

/** The share of the screen that one more rectangle must save. */
const RECT_COST = 0.003;
const REFITTED_PAIR_COUNT = 2;
const CANDIDATE_RECT_COUNT = 4;

export interface FittedSuggestions {
    rects: SuggestedRect[];
    /** The share of the evidence points that belong to a covered fault. */
    explainedShare: number;
}

interface Fault {
    points: readonly EvidencePoint[];
    rects: Rect[];
    /** The share of the screen under `rects`, plus the value of the `points` outside them. */
    cost: number;
}

interface FaultMerge {
    first: Fault;
    second: Fault;
    merged: Fault;
    addedCost: number;
}

function compareAddedCost(first: { addedCost: number }, second: { addedCost: number }): number {
    return first.addedCost - second.addedCost;
}

function createFault(points: readonly EvidencePoint[], rectCount: number, context: FitContext): Fault {
    const rects = coverCluster(points, rectCount, context);
    const scaledRects = rects.map(rect => scaleRect(rect, context.usableSize));
    const missedPoints = points.filter(point => !scaledRects.some(rect => containsPoint(rect, point)));
    return { points, rects, cost: getUnionArea(rects) + (MISS_COST * missedPoints.length) / context.pointCount };
}

/** A diagonal line is compared with other faults as a staircase, because its bounding box is mostly empty. */
function createCandidateFault(points: readonly EvidencePoint[], context: FitContext): Fault {
    return createFault(points, Math.min(getMaxRectCount(points), CANDIDATE_RECT_COUNT), context);
}

function getRects(faults: readonly Fault[]): Rect[] {
    return faults.flatMap(fault => fault.rects);
}

/** Returns how much cheaper covering `fault` is than missing all of its points. */
function getBenefit(fault: Fault, context: FitContext): number {
    return (MISS_COST * fault.points.length) / context.pointCount - fault.cost;
}

/** Refits the pairs whose common bounding box adds the least area, and returns the one that then adds the least. */
function findCheapestMerge(faults: readonly Fault[], context: FitContext): FaultMerge | undefined {
    return faults
        .flatMap((first, index) =>
            faults.slice(index + 1).map(second => {
                const boundingRect = getRects([first, second]).reduce(getBoundingRect);
                return { first, second, addedCost: getRectArea(boundingRect) - first.cost - second.cost };
            }),
        )
        .sort(compareAddedCost)
        .slice(0, REFITTED_PAIR_COUNT)
        .map(({ first, second }) => {
            const merged = createCandidateFault([...first.points, ...second.points], context);
            return { first, second, merged, addedCost: merged.cost - first.cost - second.cost };
        })
        .sort(compareAddedCost)[0];
}

/** Merges faults that cost no more together than apart, then merges or drops the cheapest until the list fits. */
function reduceFaults(faults: Fault[], context: FitContext): Fault[] {
    const merge = findCheapestMerge(faults, context);
    if (!merge || (merge.addedCost > RECT_COST && faults.length <= MAX_SUGGESTION_COUNT)) {
        return faults;
    }
    const leastBeneficialFault = faults.reduce((leastBeneficial, fault) =>
        getBenefit(fault, context) < getBenefit(leastBeneficial, context) ? fault : leastBeneficial,
    );
    if (merge.addedCost > getBenefit(leastBeneficialFault, context)) {
        return reduceFaults(
            faults.filter(fault => fault !== leastBeneficialFault),
            context,
        );
    }
    const otherFaults = faults.filter(fault => fault !== merge.first && fault !== merge.second);
    return reduceFaults([...otherFaults, merge.merged], context);
}

function getTotalCost(faults: readonly Fault[]): number {
    return faults.reduce((total, fault) => total + fault.cost + RECT_COST * fault.rects.length, 0);
}

/** Tries every distribution of MAX_SUGGESTION_COUNT rectangles among `faults`, and returns the cheapest. */
function allocateRects(faults: readonly Fault[], context: FitContext): Fault[] {
    const extraRectCount = MAX_SUGGESTION_COUNT - faults.length;
    let allocations: Fault[][] = [[]];
    for (const { points } of faults) {
        const maxRectCount = Math.min(getMaxRectCount(points), extraRectCount + 1);
        const variants = Array.from({ length: maxRectCount }, (_, index) => createFault(points, index + 1, context));
        allocations = allocations
            .flatMap(allocation => variants.map(variant => [...allocation, variant]))
            .filter(allocation => getRects(allocation).length <= MAX_SUGGESTION_COUNT);
    }
    return allocations.reduce((cheapest, allocation) =>
        getTotalCost(allocation) < getTotalCost(cheapest) ? allocation : cheapest,
    );
}

function limitCoverage(faults: Fault[], context: FitContext): Fault[] {
    const keptFaults = [...faults].sort((first, second) => getBenefit(second, context) - getBenefit(first, context));
    while (exceedsMaxCoverage(getUnionArea(getRects(keptFaults)))) {
        keptFaults.pop();
    }
    return keptFaults;
}

/** Counts each contact for the first rectangle that contains its start. A rectangle on a held path has at least 1. */
function countTouches(
    rects: readonly Rect[],
    contacts: readonly Contact[],
    pathPoints: readonly Point[],
): SuggestedRect[] {
    const starts = contacts.map(contact => contact.start);
    return countPointsByRect(starts, rects).map(rect => {
        const minimumCount = pathPoints.some(point => containsPoint(rect, point)) ? 1 : 0;
        return { ...rect, touchCount: Math.max(rect.touchCount, minimumCount) };
    });
}

export function computeFittedSuggestions(contacts: readonly Contact[], usableSize: Size): FittedSuggestions {
    const points = getEvidencePoints(contacts, usableSize);
    const context = { usableSize, pointCount: points.length };
    const candidates = findClusters(points, getRectArea(usableSize))
        .map(cluster => createCandidateFault(cluster, context))
        .filter(fault => getBenefit(fault, context) > RECT_COST);
    const faults = limitCoverage(allocateRects(reduceFaults(candidates, context), context), context);
    const pathPoints = points.filter(point => point.isOnPath).map(point => normalizePoint(point, usableSize));
    return {
        rects: countTouches(getRects(faults), contacts, pathPoints).sort(compareTouchCounts),
        explainedShare: faults.reduce((total, fault) => total + fault.points.length / points.length, 0),
    };
}
