<?xml version="1.0" encoding="utf-8"?>
<!-- The launcher shortcut. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#2563EB"
        android:pathData="M2,24 a22,22 0 0 1 44,0 a22,22 0 0 1 -44,0 z" />
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M7,5 h2 a1,1 0 0 1 1,1 v12 a1,1 0 0 1 -1,1 h-2 a1,1 0 0 1 -1,-1 v-12 a1,1 0 0 1 1,-1 z M15,5 h2 a1,1 0 0 1 1,1 v12 a1,1 0 0 1 -1,1 h-2 a1,1 0 0 1 -1,-1 v-12 a1,1 0 0 1 1,-1 z" />
    </group>
</vector>
