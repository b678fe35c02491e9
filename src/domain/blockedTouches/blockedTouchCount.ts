/** The pointers that one area absorbed on one day. */
export interface BlockedTouchCount {
    /** Days since 1970-01-01 in the time zone that the phone had at the touch. */
    epochDay: number;
    /** May name an area that has since been deleted. */
    areaId: string;
    count: number;
    /** The part of `count` absorbed while charging. */
    chargingCount: number;
}
