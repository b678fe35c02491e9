<?xml version="1.0" encoding="utf-8"?>
<!-- Tinted by state. The inset draws a 40 dp circle within the 48 dp touch target. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="4dp">
    <shape android:shape="oval">
        <solid android:color="@color/brand" />
    </shape>
</inset>
