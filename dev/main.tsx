import { createRoot } from 'react-dom/client';
import './preview/browserWarnings';
import './preview/clickThrough';
import { DesktopFrame } from './preview/DesktopFrame';

const MAX_PHONE_WIDTH = 600;

const root = createRoot(document.getElementById('root')!);
const isFrameless = new URLSearchParams(window.location.search).has('frameless');
const isDesktop = (): boolean => !isFrameless && window.innerWidth > MAX_PHONE_WIDTH;
const startedAsDesktop = isDesktop();

window.addEventListener('resize', () => isDesktop() !== startedAsDesktop && window.location.reload());

if (startedAsDesktop) {
    root.render(<DesktopFrame />);
} else {
    // Imported only here, so that the desktop page does not start a second device beside the one in its iframe.
    const { Phone } = await import('./preview/Phone');
    root.render(<Phone />);
}
