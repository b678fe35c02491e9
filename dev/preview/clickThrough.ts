/**
 * gesture-handler's buttons act on `pointerup`. After a touch, the browser then sends `mousedown` and `click` to
 * whatever lies at that point by then, such as the page behind a dialog that just closed. Android sends no such events.
 */
let pressedButton: Element | null = null;

function dropClickThroughEvent(event: MouseEvent): void {
    // A `detail` of 0 is a keyboard activation.
    if (event.detail > 0 && pressedButton !== null && !pressedButton.contains(event.target as Node)) {
        event.preventDefault();
        event.stopPropagation();
    }
}

window.addEventListener('pointerdown', event => (pressedButton = (event.target as Element).closest('button')), true);
window.addEventListener('mousedown', dropClickThroughEvent, true);
window.addEventListener('click', dropClickThroughEvent, true);
