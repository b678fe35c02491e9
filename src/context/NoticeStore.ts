import { ObservableStore } from './ObservableStore';

/** A problem with the stored data or the native mirror, shown on Home until it is dismissed or fixed. */
export type DataNotice = 'areasRestored' | 'areasDamaged' | 'settingsDamaged' | 'runsDamaged' | 'resendFailed';

export class NoticeStore extends ObservableStore<{ notices: readonly DataNotice[] }> {
    addNotice(notice: DataNotice): void {
        this.updateState({ notices: [...new Set([...this.getState().notices, notice])] });
    }

    removeNotice(notice: DataNotice): void {
        this.updateState({ notices: this.getState().notices.filter(existing => existing !== notice) });
    }
}
