import { getDistance, type Point } from '../geometry';
import { getSubsamplingRank } from '../subsampling';
import { type CaptureSample, isValidSample, type TouchSample } from './touchSample';

export const MAX_SAMPLE_COUNT = 4000;
const MAX_RECENT_TOUCH_COUNT = 300;
/** Each thinning pass keeps this share, so its cost is spread over the many samples that then fit. */
const THINNING_FACTOR = 0.85;
/** In fractions of the usable region. */
const MAX_MATCH_DISTANCE = 0.05;

interface Contact {
    start: Point;
    rank: number;
}

interface Entry {
    sample: TouchSample;
    contact: Contact;
    /** The move's own rank, or the contact's for a 'down' or 'up'. */
    rank: number;
}

/** Four decimals are finer than a pixel and shorten the stored JSON. */
function roundFraction(fraction: number): number {
    return Math.round(fraction * 1e4) / 1e4;
}

/**
 * Counts every contact of a run and keeps at most `MAX_SAMPLE_COUNT` samples. A sample is kept while its rank is
 * below a threshold that applies to past and future samples alike, so no part of the run is favored.
 */
export class SampleRecorder {
    private entries: Entry[] = [];
    private readonly recentTouches: Point[] = [];
    private readonly openContacts = new Map<number, Contact>();
    private touchCount = 0;
    private moveCount = 0;
    private moveThreshold = 1;
    private contactThreshold = 1;

    constructor(private readonly runId: string) {}

    getTouchCount(): number {
        return this.touchCount;
    }

    getSamples(): TouchSample[] {
        return this.entries.map(entry => entry.sample);
    }

    /** Returns where the latest contacts started, oldest first, whether or not their samples were kept. */
    getRecentTouches(): Point[] {
        return [...this.recentTouches];
    }

    /** Drops an invalid sample, and a 'move' or 'up' whose pointer went down before the capture. */
    addSample(sample: CaptureSample): void {
        if (!isValidSample(sample)) {
            return;
        }
        const { t, x, y, action, pointerId } = sample;
        const contact = action === 'down' ? this.openContact(sample) : this.openContacts.get(pointerId);
        if (contact === undefined) {
            return;
        }
        if (action === 'up') {
            this.openContacts.delete(pointerId);
        }
        // `moveCount` starts from 1 because no positive threshold would drop rank 0.
        const rank = action === 'move' ? getSubsamplingRank(++this.moveCount) : contact.rank;
        if (this.isKept(action, rank)) {
            const stored = { runId: this.runId, t, x: roundFraction(x), y: roundFraction(y), action, pointerId };
            this.entries.push({ sample: stored, contact, rank });
            this.thinEntries();
        }
    }

    /** Removes and uncounts the contact that is still down and started nearest to `point`, if one started near it. */
    removeOpenContact(point: Point): void {
        const [nearest] = [...this.openContacts]
            .map(([pointerId, contact]) => ({
                pointerId,
                contact,
                distance: getDistance(contact.start, point),
            }))
            .sort((first, second) => first.distance - second.distance);
        if (nearest !== undefined && nearest.distance <= MAX_MATCH_DISTANCE) {
            this.openContacts.delete(nearest.pointerId);
            this.entries = this.entries.filter(entry => entry.contact !== nearest.contact);
            this.touchCount--;
        }
    }

    private openContact({ x, y, pointerId }: CaptureSample): Contact {
        const contact = { start: { x, y }, rank: getSubsamplingRank(this.touchCount++) };
        this.openContacts.set(pointerId, contact);
        this.recentTouches.push(contact.start);
        if (this.recentTouches.length > MAX_RECENT_TOUCH_COUNT) {
            this.recentTouches.shift();
        }
        return contact;
    }

    private isKept(action: CaptureSample['action'], rank: number): boolean {
        return rank < (action === 'move' ? this.moveThreshold : this.contactThreshold);
    }

    /** Thins the moves first, and whole contacts once no move is left. */
    private thinEntries(): void {
        while (this.entries.length > MAX_SAMPLE_COUNT) {
            if (this.entries.some(entry => entry.sample.action === 'move')) {
                this.moveThreshold *= THINNING_FACTOR;
            } else {
                this.moveThreshold = 0;
                this.contactThreshold *= THINNING_FACTOR;
            }
            this.entries = this.entries.filter(entry => this.isKept(entry.sample.action, entry.rank));
        }
    }
}
