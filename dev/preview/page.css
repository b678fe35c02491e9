@font-face {
    font-family: Inter-Regular;
    font-weight: 100 900;
    src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: Inter-Medium;
    font-weight: 100 900;
    src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
    font-family: Inter-SemiBold;
    font-weight: 100 900;
    src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
    font-family: Inter-Bold;
    font-weight: 100 900;
    src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

:root {
    color-scheme: light dark;
    --page: light-dark(#eceef4, #16181d);
    --card: light-dark(#ffffff, #272a32);
    --border: light-dark(#d3d7e0, #3a3e48);
    --text: light-dark(#111316, #ecedef);
    --secondary-text: light-dark(#565b64, #a6abb5);
    --accent: light-dark(#2160e6, #6aa1fa);
    --accent-label: light-dark(#ffffff, #07111f);
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: clip;
    overscroll-behavior: none;
}

body {
    background: var(--page);
    color: var(--text);
    font-family: Inter-Regular, sans-serif;
    -webkit-tap-highlight-color: transparent;
}

/* Text in an Android app is not selectable by a drag. */
#app {
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    overflow: clip;
    user-select: none;
}

#app[data-foreground='false'] {
    visibility: hidden;
}

/* An Android scroll indicator takes no width. */
#app *,
.stand-in {
    scrollbar-width: none;
}

.desktop {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 4vw;
    height: 100%;

    iframe {
        flex: none;
        width: 390px;
        height: 844px;
        border: 10px solid #050506;
        border-radius: 38px;
        box-shadow:
            0 0 0 2px #4a4e57,
            0 24px 60px #0004;
    }

    aside {
        width: 300px;
        font-size: 14px;
        line-height: 1.5;
    }

    h1 {
        margin: 0;
        font: 26px Inter-Bold;
    }

    dt {
        margin-top: 16px;
        font-family: Inter-SemiBold;
    }

    a {
        color: var(--accent);
    }

    p,
    dd {
        margin-left: 0;
        color: var(--secondary-text);
    }
}
