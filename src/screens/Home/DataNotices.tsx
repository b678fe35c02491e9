import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import type { DataNotice } from '../../context/NoticeStore';
import { useServices } from '../../context/ServicesContext';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useStoreState } from '../../hooks/useStoreState';

const NOTICE_TEXTS: Record<DataNotice, { title: string; message: string }> = {
    areasRestored: {
        title: 'Your areas were restored',
        message: 'The saved list was damaged, so its second copy was used. Check that it looks right.',
    },
    areasDamaged: {
        title: 'Some areas couldn’t be read',
        message: 'The readable ones were kept. Check the list and draw any that are missing.',
    },
    settingsDamaged: {
        title: 'Some settings were reset',
        message: 'They couldn’t be read. Check them in Settings.',
    },
    runsDamaged: {
        title: 'Some earlier runs couldn’t be read',
        message: 'Your areas are not affected. You can start a new run at any time.',
    },
    resendFailed: {
        title: 'Blocking may be out of date',
        message: 'Your latest areas and settings couldn’t be applied.',
    },
};

/** Shows the notices of `NoticeStore`, each with its fix or a button that dismisses it. */
export function DataNotices(): ReactNode {
    const { configurationStore, noticeStore } = useServices();
    const notices = useStoreState(noticeStore, state => state.notices);
    const reportError = useErrorReporter();

    function retryResend(): Promise<void> {
        return configurationStore
            .resendConfiguration()
            .then(() => noticeStore.removeNotice('resendFailed'), reportError);
    }

    return notices.map(notice => (
        <NoticeCard
            key={notice}
            icon={TriangleAlert}
            {...NOTICE_TEXTS[notice]}
            action={
                notice === 'resendFailed'
                    ? { label: 'Retry', onPress: retryResend }
                    : { label: 'OK', variant: 'secondary', onPress: () => noticeStore.removeNotice(notice) }
            }
        />
    ));
}
