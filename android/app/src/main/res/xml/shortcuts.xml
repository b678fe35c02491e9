<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:enabled="true"
        android:icon="@drawable/ic_shortcut_pause"
        android:shortcutId="pause"
        android:shortcutLongLabel="@string/shortcut_pause_long"
        android:shortcutShortLabel="@string/shortcut_pause_short">
        <intent
            android:action="com.stillglass.action.PAUSE"
            android:targetClass="com.stillglass.controls.ControlActivity"
            android:targetPackage="com.stillglass" />
    </shortcut>
</shortcuts>
