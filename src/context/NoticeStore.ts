import { ObservableStore } from './ObservableStore';

/** A problem found at launch, shown on Home until it is dismissed or fixed. */
export type LaunchNotice = 'areasRestored' | 'areasDamaged' | 'settingsDamaged' | 'runsDamaged' | 'resendFailed';

export class NoticeStore extends ObservableStore<{ notices: readonly LaunchNotice[] }> {
    addNotice(notice: LaunchNotice): void {
        this.updateState({ notices: [...new Set([...this.getState().notices, notice])] });
    }

    removeNotice(notice: LaunchNotice): void {
        this.updateState({ notices: this.getState().notices.filter(existing => existing !== notice) });
    }
}
