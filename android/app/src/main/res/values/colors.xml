<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#F5F6F8</color>
    <color name="accent">#2160E6</color>
    <color name="navigation_scrim_light">#E6FFFFFF</color>
    <color name="navigation_scrim_dark">#801B1B1B</color>

    <!-- These appear over other apps, so they do not follow the theme. -->
    <color name="brand">#2563EB</color>
    <color name="on_brand">#FFFFFF</color>
    <color name="paused">#E2A336</color>
    <color name="on_paused">#07111F</color>
    <color name="area_outline">#3D7FF5</color>
</resources>
