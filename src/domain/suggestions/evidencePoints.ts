import type { Point, Size } from '../geometry';
import { subsampleItems } from '../subsampling';
import type { Contact } from './contacts';

/** More starts than this cost time and barely change the fit. */
const MAX_START_COUNT = 400;
const MIN_HOLD_DURATION_MS = 1000;
/** The shortest interval between the recorded moves of one pointer. */
const MOVE_INTERVAL_MS = 100;
const MAX_PATH_POINT_COUNT = 60;

/** In dp. */
export interface EvidencePoint extends Point {
    /** False for the start of a contact. */
    isOnPath: boolean;
}

/** The sample count gives a lower bound for traces whose timestamps are absent or in another unit. */
function getDuration(contact: Contact): number {
    return Math.max(contact.endTime - contact.start.t || 0, (contact.samples.length - 1) * MOVE_INTERVAL_MS);
}

/**
 * The samples of one contact are correlated, so its path matters only when few contacts are held: otherwise their
 * starts describe the fault. Squaring `holdShare` gives one held contact 60 points, two 15 each, and eight none.
 */
function getPathPoints(contact: Contact, totalHoldDuration: number): Point[] {
    const duration = getDuration(contact);
    const holdShare = duration / totalHoldDuration;
    const pointCount = Math.floor(Math.min(MAX_PATH_POINT_COUNT * holdShare ** 2, duration / MOVE_INTERVAL_MS));
    return Array.from({ length: pointCount }, (_, index) => {
        const sampleIndex = Math.round(((index + 1) / pointCount) * (contact.samples.length - 1));
        return contact.samples[sampleIndex] ?? contact.start;
    });
}

/** Returns the points to fit: where contacts start, and the paths of held contacts. */
export function getEvidencePoints(contacts: readonly Contact[], usableSize: Size): EvidencePoint[] {
    const createPoint = ({ x, y }: Point, isOnPath: boolean): EvidencePoint => ({
        x: x * usableSize.width,
        y: y * usableSize.height,
        isOnPath,
    });
    const heldContacts = contacts.filter(contact => getDuration(contact) >= MIN_HOLD_DURATION_MS);
    const totalHoldDuration = heldContacts.reduce((total, contact) => total + getDuration(contact), 0);
    const pathPoints = heldContacts.flatMap(contact => getPathPoints(contact, totalHoldDuration));
    return [
        ...subsampleItems(contacts, MAX_START_COUNT).map(contact => createPoint(contact.start, false)),
        ...pathPoints.map(point => createPoint(point, true)),
    ];
}
