<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The window has the page color, so nothing flashes before JavaScript draws. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
