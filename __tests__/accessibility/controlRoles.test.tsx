import { screen } from '@testing-library/react-native';
import { createCluster, seedRun } from '../support/detectionDriver';
import { buildAreas, renderApp } from '../support';
import { pressButton } from '../support/interactions';

const CHECKABLE_ROLES = ['radio', 'switch'];

function findControls() {
    return screen.UNSAFE_root.findAll(
        ({ type, props }) =>
            typeof type === 'string' && props.accessible && (props.onClick || props.accessibilityRole === 'button'),
    );
}

function describeControl(control) {
    const { props } = control;
    const visibleText = control
        .findAllByType('Text')
        .flatMap(text => text.children)
        .join('');
    return {
        role: props.role ?? props.accessibilityRole,
        label: props['aria-label'] ?? props.accessibilityLabel ?? visibleText,
        isChecked: props['aria-checked'] ?? props.accessibilityState?.checked,
    };
}

function isIncomplete({ role, label, isChecked }) {
    return !role || !label || (CHECKABLE_ROLES.includes(role) && isChecked === undefined);
}

test.each([
    ['Settings and Help', ['Open settings', /^Help/]],
    ['the editor', ['Edit areas', 'Adjust']],
    ['detection', [/Find ghost touches/, /^10 touches/]],
    ['Tips', [/^Tips/]],
    ['Test blocking', [/^Test blocking/]],
    ['Blocked touches', [/^Blocked touches/]],
])('every control on Home and in %s has a role, a label and a state', async (_name, buttonNames) => {
    await renderApp({ ...seedRun(createCluster({ x: 0.2, y: 0.8 }, 10)), areas: buildAreas(2) });
    const homeControlCount = findControls().length;

    for (const name of buttonNames) {
        await pressButton(name);
    }

    expect(findControls().length).toBeGreaterThan(homeControlCount);
    expect(findControls().map(describeControl).filter(isIncomplete)).toEqual([]);
});
