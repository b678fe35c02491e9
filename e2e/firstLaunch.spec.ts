import { expect, test } from './support';

test('Home shows the permission banner until the permission is granted', async ({ preview }) => {
    await preview.openApp({ isFreshInstall: true });
    await expect(preview.app.getByText('One-time setup')).toBeVisible();

    await preview.app.getByRole('button', { name: 'Look around first' }).click();
    await expect(preview.app.getByText('No blocked areas yet')).toBeVisible();
    await expect(preview.app.getByText('Permission needed')).toBeVisible();

    await preview.app.getByRole('button', { name: 'Grant' }).click();
    await preview.grantOverlayPermission();
    await expect(preview.app.getByText('Permission needed')).toBeHidden();
});
