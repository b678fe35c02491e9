import type { CDPSession } from '@playwright/test';
import type { Point } from '../../src/domain/geometry';

/** Multi-touch input through the DevTools protocol. Points are in dp from the display's top left corner. */
export class Touchscreen {
    private pointers = new Map<number, Point>();

    constructor(private session: CDPSession) {}

    async pressPointer(pointerId: number, point: Point) {
        await this.updatePointer('touchStart', pointerId, point);
    }

    async movePointer(pointerId: number, point: Point) {
        await this.updatePointer('touchMove', pointerId, point);
    }

    /** The other pointers stay down. */
    async releasePointer(pointerId: number) {
        const touchPoints = [{ id: pointerId, ...this.pointers.get(pointerId) }];
        this.pointers.delete(pointerId);
        await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    }

    async tapPointer(pointerId: number, point: Point) {
        await this.pressPointer(pointerId, point);
        await this.releasePointer(pointerId);
    }

    private async updatePointer(type: 'touchStart' | 'touchMove', pointerId: number, { x, y }: Point) {
        this.pointers.set(pointerId, { x, y });
        const touchPoints = [...this.pointers].map(([id, point]) => ({ id, ...point }));
        await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
}
