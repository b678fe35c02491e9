import { createId } from '../domain/createId';
import {
    advanceRun,
    type CaptureDurationSec,
    createRunningRun,
    type DetectionRun,
} from '../domain/detection/detectionRun';
import { SampleRecorder } from '../domain/detection/SampleRecorder';
import { isRepeatedStartTap } from '../domain/detection/startTap';
import { PAIR_INTERVAL_MS, StopGestureDetector, type StopHold } from '../domain/detection/StopGestureDetector';
import type { CaptureSample } from '../domain/detection/touchSample';
import { type DisplayGeometry, getUsableRect } from '../domain/displayGeometry';
import { clampNumber, convertToFractions, type Point } from '../domain/geometry';
import type { CaptureEnd, OverlayControl } from '../native/OverlayControl';
import { ObservableStore } from './ObservableStore';
import type { RunStore } from './RunStore';

/** The state changes only on this interval, which bounds the render rate whatever the sample rate is. */
const PUBLISH_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 5000;

interface CaptureProgress {
    remainingSec: number;
    touchCount: number;
    /** Fractions of the usable region, oldest first. */
    recentTouches: readonly Point[];
    /** When the stop gesture in progress began, or null. */
    holdStartedAtMs: number | null;
}

/** One capture from its start to its stored run. The native side owns the deadline. */
export class CaptureSession extends ObservableStore<CaptureProgress> {
    readonly stopGesture = new StopGestureDetector(Date.now());
    private readonly runId = createId();
    private readonly recorder = new SampleRecorder(this.runId);
    private phase: 'starting' | 'running' | 'ended' = 'starting';
    private isStopRequested = false;

    constructor(
        private readonly overlayControl: OverlayControl,
        private readonly runStore: RunStore,
        private readonly durationSec: CaptureDurationSec,
        private readonly displayGeometry: DisplayGeometry,
        private readonly startTapPosition: Point | undefined,
    ) {
        super({ remainingSec: durationSec, touchCount: 0, recentTouches: [], holdStartedAtMs: null });
    }

    /** Resolves to the run's id when the capture has ended, and rejects when the bridge refuses to start it. */
    async recordRun(): Promise<string> {
        const { overlayControl, recorder, durationSec, displayGeometry } = this;
        // Either event can arrive before `startCapture` resolves.
        const subscriptions = [overlayControl.addListener('captureSample', sample => this.recordSample(sample))];
        const captureEnd = new Promise<CaptureEnd>(resolve =>
            subscriptions.push(overlayControl.addListener('captureEnded', resolve)),
        );
        const timers: ReturnType<typeof setInterval>[] = [];
        try {
            const { wasCharging } = await overlayControl.startCapture(durationSec);
            const run = createRunningRun({ id: this.runId, durationSec, wasCharging, displayGeometry }, new Date());
            this.phase = 'running';
            this.writeCheckpoint(run);
            timers.push(setInterval(() => this.publishProgress(run), PUBLISH_INTERVAL_MS));
            timers.push(setInterval(() => this.writeCheckpoint(run), CHECKPOINT_INTERVAL_MS));
            if (this.isStopRequested) {
                await this.stopCapture();
            }
            const { status, elapsedMs } = await captureEnd;
            const finishedRun = { ...advanceRun(run, elapsedMs, recorder.getTouchCount()), status };
            this.runStore.finishRun(finishedRun, recorder.getSamples());
            return run.id;
        } finally {
            this.phase = 'ended';
            timers.forEach(timer => clearInterval(timer));
            subscriptions.forEach(subscription => subscription.remove());
        }
    }

    /** Cancels the capture, or does so as soon as it has started. */
    async stopCapture(): Promise<void> {
        this.isStopRequested = true;
        if (this.phase === 'running') {
            await this.overlayControl.stopCapture();
        }
    }

    /** Cancels the capture and removes the two contacts of `hold`, whose points are in dp of the display. */
    stopByGesture(hold: StopHold): Promise<void> {
        const usableRect = getUsableRect(this.displayGeometry);
        for (const point of hold.points) {
            this.recorder.removeOpenContact(convertToFractions(point, usableRect));
        }
        this.stopGesture.clearPointers();
        return this.stopCapture();
    }

    private recordSample(sample: CaptureSample): void {
        if (!isRepeatedStartTap(sample, this.startTapPosition, this.displayGeometry)) {
            this.recorder.addSample(sample);
        }
    }

    private getElapsedMs(run: DetectionRun): number {
        return clampNumber(Date.now() - Date.parse(run.startedAt), 0, run.durationSec * 1000);
    }

    private writeCheckpoint(run: DetectionRun): void {
        const checkpoint = advanceRun(run, this.getElapsedMs(run), this.recorder.getTouchCount());
        void this.runStore.writeCheckpoint(checkpoint, this.recorder.getSamples());
    }

    private publishProgress(run: DetectionRun): void {
        const previous = this.getState();
        const remainingSec = Math.ceil(run.durationSec - this.getElapsedMs(run) / 1000);
        const touchCount = this.recorder.getTouchCount();
        const hold = this.stopGesture.findHold();
        // The delay keeps two brief ghost taps from flashing the progress bar.
        const holdStartedAtMs = hold && Date.now() - hold.startedAtMs >= PAIR_INTERVAL_MS ? hold.startedAtMs : null;
        const hasNewTouches = touchCount !== previous.touchCount;
        if (hasNewTouches || remainingSec !== previous.remainingSec || holdStartedAtMs !== previous.holdStartedAtMs) {
            const recentTouches = hasNewTouches ? this.recorder.getRecentTouches() : previous.recentTouches;
            this.updateState({ remainingSec, touchCount, recentTouches, holdStartedAtMs });
        }
    }
}
