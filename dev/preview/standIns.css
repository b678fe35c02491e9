:where(.stand-in, .system-bar) button,
.controls-button,
.floating-button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: 13px Inter-Medium;
    cursor: pointer;

    &:active {
        opacity: 0.7;
    }

    &:disabled {
        opacity: 0.45;
        cursor: default;
    }
}

/* The blend mode keeps the bars legible over both themes without hiding what the app draws under them. */
.system-bar {
    position: fixed;
    inset-inline: 0;
    display: flex;
    color: #d0d0d0;
    mix-blend-mode: difference;
    user-select: none;
}

.status-bar {
    top: 0;
    align-items: center;
    padding-left: 24px;
    font: 14px Inter-SemiBold;
}

.navigation-scrim {
    position: fixed;
    inset: auto 0 0;
    backdrop-filter: blur(24px);
}

.navigation-bar {
    bottom: 0;

    button {
        flex: auto;
        font-size: 12px;
        white-space: nowrap;
    }
}

.controls-button {
    position: fixed;
    top: 0;
    right: 0;
    height: 40px;
    padding: 0 16px;

    span {
        display: flex;
        align-items: center;
        gap: 4px;
        padding: 4px 8px 4px 10px;
        border-radius: 12px;
        background: #ffd45e;
        color: #2a2000;
        font-size: 12px;
    }

    &[aria-expanded='true'] svg {
        rotate: 180deg;
    }
}

.stand-in {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    gap: 8px;
    box-sizing: border-box;
    padding: 48px 16px 56px;
    overflow-y: auto;
    background: var(--page);
    font-size: 14px;
    line-height: 1.45;
    user-select: none;

    > * {
        flex: none;
    }

    h1,
    h2,
    h3,
    p {
        margin: 0;
    }

    h1 {
        font: 26px Inter-SemiBold;
    }

    h2 {
        margin-top: 10px;
        color: var(--secondary-text);
        font: 11px Inter-SemiBold;
        letter-spacing: 0.06em;
        text-transform: uppercase;
    }

    h3 {
        font: 15px/1.6 Inter-SemiBold;
    }

    p {
        color: var(--secondary-text);
    }

    h1 + p {
        margin-bottom: 12px;
    }

    .primary {
        min-height: 48px;
        margin-top: auto;
        border-radius: 24px;
        background: var(--accent);
        color: var(--accent-label);
        font-size: 15px;
    }
}

.card,
.switch-row,
.counters p,
.controls button,
.stand-in .tile {
    box-sizing: border-box;
    min-height: 48px;
    padding: 12px 16px;
    border-radius: 16px;
    background: var(--card);
}

.card button {
    min-width: 44px;
    min-height: 44px;
    margin: 0 20px -10px 0;
    justify-content: start;
    color: var(--accent);
}

.switch-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    font-family: Inter-Medium;
    cursor: pointer;

    input {
        flex: none;
        width: 44px;
        height: 24px;
        margin: 0;
        border-radius: 12px;
        appearance: none;
        cursor: inherit;
        background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 24px no-repeat #8a8f99;
        transition: background 120ms;
    }

    input:checked {
        background-color: var(--accent);
        background-position: right;
    }
}

.scrim {
    position: fixed;
    inset: 0;
    background: #0008;
}

.shade {
    position: absolute;
    bottom: auto;
    max-height: 100%;
    padding: 0 16px 20px;
    border-top: 40px solid var(--page);
    border-radius: 0 0 24px 24px;

    .controls {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 8px;

        button {
            padding: 4px;
        }
    }

    .tile {
        justify-content: start;
        gap: 10px;
        min-height: 56px;
        border-radius: 28px;
        font-family: Inter-Regular;

        b {
            font: 15px Inter-SemiBold;
        }

        &[data-state='Active'] {
            background: var(--accent);
            color: var(--accent-label);
        }
    }
}

.other-app {
    overflow: clip;
    background: radial-gradient(var(--border) 1px, transparent 1.5px) 0 0 / 24px 24px var(--page);
    touch-action: none;

    .counters {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 8px;
    }

    output {
        display: block;
        color: var(--text);
        font: 28px Inter-Bold;
    }

    i {
        position: absolute;
        width: 16px;
        height: 16px;
        border-radius: 50%;
        background: #2fa866;
        box-shadow: 0 0 0 6px #2fa86633;
        translate: -50% -50%;
    }
}

.area-window {
    position: fixed;
    box-sizing: border-box;
    touch-action: none;
    cursor: not-allowed;

    &[data-appearance='outline'] {
        border: 2px dashed var(--accent);
    }
}

.floating-button {
    position: fixed;
    border-radius: 50%;
    background: #2160e6;
    color: #fff;
    box-shadow: 0 2px 8px #0005;
    touch-action: none;

    &[data-icon='play'] {
        background: #8f5b06;
    }
}
