import { getDistance, type Point } from '../geometry';
import type { InputSample } from './suggestionTypes';

/** One pointer from its 'down' to its 'up'. */
export interface Contact {
    /** The 'down', or the first 'move' when the 'down' was not recorded. */
    start: InputSample;
    /** In time order, beginning with `start`. */
    samples: InputSample[];
    endTime: number;
}

/** Bounds the search for a sample's contact in traces that have neither `pointerId` nor 'up' samples. */
const MAX_POINTER_COUNT = 16;

/** Also false for NaN coordinates. */
function isInUsableRegion({ x, y }: Point): boolean {
    return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

function getDistanceFromEnd(contact: Contact, point: Point): number {
    const lastSample = contact.samples[contact.samples.length - 1] ?? contact.start;
    return getDistance(lastSample, point);
}

function findOpenContact(openContacts: readonly Contact[], sample: InputSample): Contact | undefined {
    if (sample.pointerId !== undefined) {
        return openContacts.find(contact => contact.start.pointerId === sample.pointerId);
    }
    if (sample.action === 'down' || openContacts.length === 0) {
        return undefined;
    }
    return openContacts.reduce((nearest, contact) =>
        getDistanceFromEnd(contact, sample) <= getDistanceFromEnd(nearest, sample) ? contact : nearest,
    );
}

/**
 * Groups `samples` into contacts, in time order, and drops those outside the usable region.
 * A 'move' or 'up' without `pointerId` continues the nearest open contact.
 */
export function groupContacts(samples: readonly InputSample[]): Contact[] {
    // The copies share one hidden class, which speeds up every later pass when the inputs do not.
    const orderedSamples = samples
        .map(({ t, x, y, action, pointerId }) => ({ t, x, y, action, pointerId }))
        .filter(isInUsableRegion)
        .sort((first, second) => first.t - second.t);
    const contacts: Contact[] = [];
    const openContacts: Contact[] = [];
    for (const sample of orderedSamples) {
        const openContact = findOpenContact(openContacts, sample);
        if (openContact && sample.action !== 'move') {
            openContacts.splice(openContacts.indexOf(openContact), 1);
        }
        if (openContact && sample.action !== 'down') {
            openContact.samples.push(sample);
            openContact.endTime = sample.t;
        } else if (sample.action !== 'up') {
            const contact = { start: sample, samples: [sample], endTime: sample.t };
            contacts.push(contact);
            openContacts.push(contact);
            if (openContacts.length > MAX_POINTER_COUNT) {
                openContacts.shift();
            }
        }
    }
    // A missing 'up' means that the pointer is still down only in a trace where most contacts have one.
    if (orderedSamples.filter(sample => sample.action === 'up').length > contacts.length / 2) {
        for (const contact of openContacts) {
            contact.endTime = orderedSamples[orderedSamples.length - 1]?.t ?? contact.endTime;
        }
    }
    return contacts;
}
