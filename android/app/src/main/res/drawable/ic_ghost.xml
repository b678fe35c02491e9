<?xml version="1.0" encoding="utf-8"?>
<!-- The ghost of design/icon.svg, for the notifications and the tile. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="30"
    android:viewportHeight="30">
    <group
        android:translateX="-17"
        android:translateY="-17">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M20,31 a12,12 0 0 1 24,0 v14 l-4,-3.2 l-4,3.2 l-4,-3.2 l-4,3.2 l-4,-3.2 l-4,3.2 z M24.4,31.6 q2.85,3.1 5.7,0 a0.9,0.9 0 0 0 -1.3,-1.2 q-1.55,1.8 -3.1,0 a0.9,0.9 0 0 0 -1.3,1.2 z M33.9,31.6 q2.85,3.1 5.7,0 a0.9,0.9 0 0 0 -1.3,-1.2 q-1.55,1.8 -3.1,0 a0.9,0.9 0 0 0 -1.3,1.2 z" />
    </group>
</vector>
