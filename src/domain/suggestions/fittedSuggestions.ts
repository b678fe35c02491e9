import { exceedsMaxCoverage } from '../areaLimits';
import { containsPoint, getBoundingRect, getUnionArea, type Point, type Rect, type Size } from '../geometry';
import { coverCluster, type FitContext, getMaxRectCount } from './clusterCover';
import { findClusters } from './clustering';
import { type Contact, getUncontainedContacts } from './contacts';
import { type EvidencePoint, getEvidencePoints } from './evidencePoints';
import { MISS_COST } from './margins';
import { getRectArea } from './rectArea';
import { MAX_SUGGESTION_COUNT, type SuggestedRect } from './suggestionTypes';

/** The share of the screen that one more rectangle must save. */
const RECT_COST = 0.003;
const REFITTED_PAIR_COUNT = 2;

export interface FittedSuggestions {
    rects: SuggestedRect[];
    /** The share of the evidence points that belong to a covered fault. */
    explainedShare: number;
}

interface Fault {
    points: readonly EvidencePoint[];
    rects: Rect[];
    area: number;
}

interface FaultMerge {
    first: Fault;
    second: Fault;
    merged: Fault;
    addedArea: number;
}

function compareAddedArea(first: { addedArea: number }, second: { addedArea: number }): number {
    return first.addedArea - second.addedArea;
}

function createFault(points: readonly EvidencePoint[], rectCount: number, context: FitContext): Fault {
    const rects = coverCluster(points, rectCount, context);
    return { points, rects, area: getUnionArea(rects) };
}

function getRects(faults: readonly Fault[]): Rect[] {
    return faults.flatMap(fault => fault.rects);
}

/** Returns the value of the touches that `fault` catches less the area that it blocks. */
function getBenefit(fault: Fault, context: FitContext): number {
    return (MISS_COST * fault.points.length) / context.pointCount - fault.area;
}

/** Refits the pairs whose common bounding box adds the least area, and returns the one that then adds the least. */
function findCheapestMerge(faults: readonly Fault[], context: FitContext): FaultMerge | undefined {
    return faults
        .flatMap((first, index) =>
            faults.slice(index + 1).map(second => {
                const boundingRect = getRects([first, second]).reduce(getBoundingRect);
                return { first, second, addedArea: getRectArea(boundingRect) - first.area - second.area };
            }),
        )
        .sort(compareAddedArea)
        .slice(0, REFITTED_PAIR_COUNT)
        .map(({ first, second }) => {
            const merged = createFault([...first.points, ...second.points], 1, context);
            return { first, second, merged, addedArea: merged.area - first.area - second.area };
        })
        .sort(compareAddedArea)[0];
}

/** Merges faults that one rectangle covers as well as two, then merges or drops the cheapest until the list fits. */
function reduceFaults(faults: Fault[], context: FitContext): Fault[] {
    const merge = findCheapestMerge(faults, context);
    if (!merge || (merge.addedArea > RECT_COST && faults.length <= MAX_SUGGESTION_COUNT)) {
        return faults;
    }
    const weakestFault = faults.reduce((weakest, fault) =>
        getBenefit(fault, context) < getBenefit(weakest, context) ? fault : weakest,
    );
    if (merge.addedArea > getBenefit(weakestFault, context)) {
        return reduceFaults(
            faults.filter(fault => fault !== weakestFault),
            context,
        );
    }
    const otherFaults = faults.filter(fault => fault !== merge.first && fault !== merge.second);
    return reduceFaults([...otherFaults, merge.merged], context);
}

/** Gives each unused rectangle to the fault whose area it reduces most. */
function subdivideFaults(faults: Fault[], context: FitContext): Fault[] {
    if (getRects(faults).length >= MAX_SUGGESTION_COUNT) {
        return faults;
    }
    const [best] = faults
        .filter(fault => fault.rects.length < getMaxRectCount(fault.points))
        .map(fault => {
            const subdivided = createFault(fault.points, fault.rects.length + 1, context);
            return { fault, subdivided, savedArea: fault.area - subdivided.area };
        })
        .sort((first, second) => second.savedArea - first.savedArea);
    if (!best || best.savedArea < RECT_COST) {
        return faults;
    }
    return subdivideFaults(
        faults.map(fault => (fault === best.fault ? best.subdivided : fault)),
        context,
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
    let remainingContacts = contacts;
    return rects.map(rect => {
        const previousCount = remainingContacts.length;
        remainingContacts = getUncontainedContacts(remainingContacts, [rect]);
        const minimumCount = pathPoints.some(point => containsPoint(rect, point)) ? 1 : 0;
        return { ...rect, touchCount: Math.max(previousCount - remainingContacts.length, minimumCount) };
    });
}

export function computeFittedSuggestions(contacts: readonly Contact[], usableSize: Size): FittedSuggestions {
    const points = getEvidencePoints(contacts, usableSize);
    const context = { usableSize, pointCount: points.length };
    const candidates = findClusters(points, getRectArea(usableSize))
        .map(cluster => createFault(cluster, 1, context))
        .filter(fault => getBenefit(fault, context) > RECT_COST);
    const faults = limitCoverage(subdivideFaults(reduceFaults(candidates, context), context), context);
    const pathPoints = points
        .filter(point => point.isOnPath)
        .map(({ x, y }) => ({ x: x / usableSize.width, y: y / usableSize.height }));
    return {
        rects: countTouches(getRects(faults), contacts, pathPoints).sort(
            (first, second) => second.touchCount - first.touchCount,
        ),
        explainedShare: faults.reduce((total, fault) => total + fault.points.length / points.length, 0),
    };
}
