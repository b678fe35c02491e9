import type { ReactElement } from 'react';

interface SwitchRowProps {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ label, isChecked, onChange }: SwitchRowProps): ReactElement {
    return (
        <label className="switch-row">
            {label}
            <input
                type="checkbox"
                role="switch"
                checked={isChecked}
                onChange={event => onChange(event.target.checked)}
            />
        </label>
    );
}
